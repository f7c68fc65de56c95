import {format} from 'date-fns/format';
import type {TFunction} from 'i18next';
import Crown from 'lucide-react-native/icons/crown';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Entitlement} from '~/api/schema';
import {Badge} from '~/components/ui/badge';
import {ListRow} from '~/components/ui/listRow';
import {getEntitlementStatus} from '~/domain/entitlement';
import {useAccount} from '~/store/accountStore';

const TONE_BY_STATUS = {
  active: 'win',
  grace: 'warning',
  expired: 'loss',
} as const;

interface SubscriptionRowProps {
  index?: number;
  onPress?(): void;
}

/** The user's plan, its status and its next date. */
export function SubscriptionRow(rowProps: SubscriptionRowProps): ReactElement {
  const {t} = useTranslation();
  const entitlement = useAccount()?.entitlement;
  if (!entitlement) {
    return (
      <ListRow
        {...rowProps}
        icon={Crown}
        title={t('account.subscription.freeTitle')}
        subtitle={t('account.subscription.freeMessage')}
      />
    );
  }
  const status = getEntitlementStatus(entitlement);
  return (
    <ListRow
      {...rowProps}
      icon={Crown}
      title={t('account.proName')}
      subtitle={describeEntitlement(entitlement, t)}
      badge={
        <Badge
          tone={TONE_BY_STATUS[status]}
          label={t(`account.subscription.statuses.${status}`)}
        />
      }
    />
  );
}

function describeEntitlement(entitlement: Entitlement, t: TFunction): string {
  const status = getEntitlementStatus(entitlement);
  const date = format(entitlement.expiresAt, 'PP');
  if (status !== 'active') {
    return t(`account.subscription.${status}`, {date});
  }
  const plan = t(`account.plans.${entitlement.plan}.name`);
  const key = entitlement.willRenew ? 'renews' : 'ends';
  return t(`account.subscription.${key}`, {plan, date});
}
