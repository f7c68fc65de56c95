import ArrowBigUpDash from 'lucide-react-native/icons/arrow-big-up-dash';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsPro} from '~/hooks/useIsPro';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {Emblem} from '../account/emblem';
import {Badge} from '../ui/badge';
import {ListRow} from '../ui/listRow';
import {Panel} from '../ui/panel';

export function AdvisorEntry(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  return (
    <Panel isFlush>
      <ListRow
        title={t('advisor.title')}
        subtitle={t('advisor.tagline')}
        leading={<Emblem icon={ArrowBigUpDash} variant="gold" size={38} />}
        badge={
          !isPro && <Badge tone="gold" icon={Lock} label={t('account.pro')} />
        }
        onPress={() => navigation.navigate('UpgradeAdvisor')}
      />
    </Panel>
  );
}
