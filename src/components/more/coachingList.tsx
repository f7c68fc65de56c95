import ArrowBigUpDash from 'lucide-react-native/icons/arrow-big-up-dash';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '~/components/ui/badge';
import {ListRow} from '~/components/ui/listRow';
import {Panel} from '~/components/ui/panel';
import {useIsPro} from '~/hooks/useIsPro';
import {useAppNavigation} from '~/navigation/navigationHooks';

const FEATURES = [
  {route: 'UpgradeAdvisor', icon: ArrowBigUpDash, requiresPro: true},
  {route: 'WarDeckBuilder', icon: LayoutGrid, requiresPro: true},
  {route: 'CoachReports', icon: GraduationCap, requiresPro: false},
] as const;

export function CoachingList(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  return (
    <Panel isFlush>
      {FEATURES.map(({route, icon, requiresPro}, index) => (
        <ListRow
          key={route}
          index={index}
          icon={icon}
          title={t(`more.features.${route}.title`)}
          subtitle={t(`more.features.${route}.message`)}
          badge={
            requiresPro &&
            !isPro && <Badge tone="gold" icon={Lock} label={t('account.pro')} />
          }
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Panel>
  );
}
