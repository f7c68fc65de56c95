import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BrandHeader} from '~/components/onboarding/brandHeader';
import {LinkTagForm} from '~/components/onboarding/linkTagForm';
import {AppText} from '~/components/ui/appText';
import {Screen} from '~/components/ui/screen';
import {TextButton} from '~/components/ui/textButton';
import {useProfileStore} from '~/store/profileStore';
import {spacing} from '~/theme';

export function OnboardingScreen(): ReactElement {
  const {t} = useTranslation();
  const {linkPlayer, skipOnboarding} = useProfileStore();
  return (
    <Screen>
      <View style={styles.content}>
        <BrandHeader />
        <View>
          <LinkTagForm onConfirm={profile => linkPlayer(profile.tag)} />
          <View style={styles.skip}>
            <TextButton
              label={t('onboarding.browseFirst')}
              onPress={skipOnboarding}
            />
          </View>
        </View>
      </View>
      <AppText variant="caption" isCentered>
        {t('common.fanContentNotice')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 350,
    gap: spacing.md,
    paddingTop: spacing.sm,
  },
  skip: {alignItems: 'center', marginTop: spacing.xs},
});
