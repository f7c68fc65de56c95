import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crown from 'lucide-react-native/icons/crown';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '~/components/ui/appText';
import {Bevel} from '~/components/ui/bevel';
import {
  ScalePressable,
  WIDE_PRESSED_SCALE,
} from '~/components/ui/scalePressable';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {colors, spacing} from '~/theme';

export function ProPromo(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScalePressable
      pressedScale={WIDE_PRESSED_SCALE}
      onPress={() => navigation.navigate('Paywall')}>
      {({pressed}) => (
        <Bevel variant="gold" isPressed={pressed} faceStyle={styles.face}>
          <Crown size={30} color={colors.textOnGold} strokeWidth={2.4} />
          <View style={styles.texts}>
            <AppText variant="figure" color="textOnGold">
              {t('more.promo.title')}
            </AppText>
            <AppText variant="caption" color="textOnGold">
              {t('more.promo.message')}
            </AppText>
          </View>
          <ChevronRight size={22} color={colors.textOnGold} strokeWidth={2.6} />
        </Bevel>
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  face: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
});
