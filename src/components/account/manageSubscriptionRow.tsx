import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Entitlement} from '~/api/schema';
import {ListRow} from '~/components/ui/listRow';
import {useOpenUrl} from '~/hooks/useOpenUrl';

const SUBSCRIPTIONS_URL_BY_STORE = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

interface ManageSubscriptionRowProps {
  store: Entitlement['store'];
  index: number;
}

export function ManageSubscriptionRow({
  store,
  index,
}: ManageSubscriptionRowProps): ReactElement {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <ListRow
      index={index}
      icon={ExternalLink}
      title={t('account.subscription.manage')}
      subtitle={t('account.subscription.manageMessage')}
      onPress={() => openUrl(SUBSCRIPTIONS_URL_BY_STORE[store])}
    />
  );
}
