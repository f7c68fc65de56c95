import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crown from 'lucide-react-native/icons/crown';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Emblem} from '~/components/account/emblem';
import {AppText} from '~/components/ui/appText';
import {Badge} from '~/components/ui/badge';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {colors} from '~/theme';

const TOPICS = ['collection', 'coach', 'war'] as const;

interface HouseBannerProps {
  /** The banner's index in its list, which picks the topic. */
  slotIndex: number;
}

/** Advertises Pro in the space of an ad. */
export function HouseBanner({slotIndex}: HouseBannerProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const topic = TOPICS[slotIndex % TOPICS.length] ?? TOPICS[0];
  return (
    <Panel
      testID="houseBanner"
      onPress={() => navigation.navigate('Paywall')}
      style={styles.panel}>
      <Row gap="md">
        <Emblem icon={Crown} variant="gold" size={50} />
        <View style={styles.texts}>
          <Row>
            <AppText variant="figureSmall" color="gold">
              {t('decks.ad.title')}
            </AppText>
            <Badge label={t('decks.ad.label')} />
          </Row>
          <AppText>{t(`decks.ad.topics.${topic}`)}</AppText>
        </View>
        <ChevronRight size={22} color={colors.gold} strokeWidth={2.6} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colors.inset,
    boxShadow: `inset 0 0 0 2px ${colors.gold}`,
  },
  texts: {flex: 1, gap: 2},
});
