import Bell from 'lucide-react-native/icons/bell';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '~/components/ui/appText';
import {Button} from '~/components/ui/button';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {TextButton} from '~/components/ui/textButton';
import {usePushPermission} from '~/hooks/usePushPermission';
import {useTiltAlertsStore} from '~/store/tiltAlertsStore';
import {spacing} from '~/theme';

/** Explains tilt notifications before the system's prompt. Shown until the player answers. */
export function TiltAlertOffer(): ReactElement | null {
  const {t} = useTranslation();
  const {permission, requestPermission} = usePushPermission();
  const {isEnabled, hasDismissedOffer, hasRequestedPermission, dismissOffer} =
    useTiltAlertsStore();
  const isAnswered = hasDismissedOffer || hasRequestedPermission;
  if (!isEnabled || isAnswered || !permission || permission === 'granted') {
    return null;
  }
  return (
    <Panel title={t('session.alerts.offerTitle')} style={styles.panel}>
      <AppText color="textSecondary">{t('session.alerts.offerBody')}</AppText>
      <Row gap="md" style={styles.actions}>
        <TextButton
          label={t('session.alerts.dismiss')}
          color="textSecondary"
          onPress={dismissOffer}
        />
        <Button
          size="small"
          variant="blue"
          icon={Bell}
          label={t('session.alerts.accept')}
          onPress={requestPermission}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.xs},
  actions: {justifyContent: 'flex-end'},
});
