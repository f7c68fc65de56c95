import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Swords from 'lucide-react-native/icons/swords';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PendingPush} from '~/domain/trainer/round';
import {Banner} from '../ui/banner';

interface PushNoticeProps {
  push: PendingPush | undefined;
  time: number;
}

export function PushNotice({push, time}: PushNoticeProps): ReactElement {
  const {t} = useTranslation();
  if (!push) {
    return (
      <Banner tone="success" icon={Swords} title={t('trainer.round.clear')} />
    );
  }
  if (push.hasArrived) {
    return (
      <Banner
        tone="warning"
        icon={ShieldAlert}
        title={t('trainer.round.defend', {cost: push.remainingCost})}
      />
    );
  }
  const seconds = Math.ceil(push.arrivalTime - time);
  return (
    <Banner
      tone="info"
      icon={Swords}
      title={t('trainer.round.incoming', {cost: push.cost, seconds})}
    />
  );
}
