import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '~/components/ui/listRow';
import {Toggle} from '~/components/ui/toggle';
import {usePushPermission} from '~/hooks/usePushPermission';
import {useServices} from '~/services/servicesContext';
import {useTiltAlertsStore} from '~/store/tiltAlertsStore';

interface TiltAlertsRowProps {
  /** The position in its list, as for `ListRow`. */
  index?: number;
}

/** The tilt alert switch for a `<Panel isFlush>`, and a way to allow notifications if they are off. */
export function TiltAlertsRow({index}: TiltAlertsRowProps): ReactElement {
  const {t} = useTranslation();
  const {linking} = useServices();
  const {permission, requestPermission} = usePushPermission();
  const {isEnabled, hasRequestedPermission, setIsEnabled} =
    useTiltAlertsStore();
  const lacksPermission =
    isEnabled && permission !== undefined && permission !== 'granted';
  const status = lacksPermission ? 'inAppOnly' : 'enabled';

  function changeIsEnabled(isOn: boolean): void {
    setIsEnabled(isOn);
    if (isOn && permission !== 'granted') {
      requestPermission();
    }
  }

  return (
    <>
      <ListRow
        index={index}
        icon={Bell}
        title={t('session.alerts.title')}
        subtitle={t(`session.alerts.${isEnabled ? status : 'disabled'}`)}
        action={
          <Toggle
            label={t('session.alerts.title')}
            isOn={isEnabled}
            onChange={changeIsEnabled}
          />
        }
      />
      {lacksPermission && (
        <ListRow
          index={index}
          icon={BellOff}
          title={t(
            hasRequestedPermission
              ? 'session.alerts.openSettings'
              : 'session.alerts.allow',
          )}
          // The system prompts only once; after that, only its settings can change the answer.
          onPress={
            hasRequestedPermission
              ? () => linking.openSettings()
              : requestPermission
          }
        />
      )}
    </>
  );
}
