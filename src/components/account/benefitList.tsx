import ArrowBigUpDash from 'lucide-react-native/icons/arrow-big-up-dash';
import Gauge from 'lucide-react-native/icons/gauge';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Swords from 'lucide-react-native/icons/swords';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '~/components/ui/listRow';
import {Panel} from '~/components/ui/panel';

const BENEFITS = [
  {key: 'advisor', icon: ArrowBigUpDash},
  {key: 'collection', icon: Sparkles},
  {key: 'coach', icon: GraduationCap},
  {key: 'warDecks', icon: Swords},
  {key: 'efficiency', icon: Gauge},
  {key: 'noAds', icon: MegaphoneOff},
] as const;

export function BenefitList(): ReactElement {
  const {t} = useTranslation();
  return (
    <Panel isFlush accessibilityLabel={t('account.paywall.benefitsTitle')}>
      {BENEFITS.map(({key, icon}, index) => (
        <ListRow
          key={key}
          index={index}
          icon={icon}
          title={t(`account.benefits.${key}.title`)}
          subtitle={t(`account.benefits.${key}.message`)}
        />
      ))}
    </Panel>
  );
}
