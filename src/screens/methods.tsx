import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import Percent from 'lucide-react-native/icons/percent';
import Scale from 'lucide-react-native/icons/scale';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Swords from 'lucide-react-native/icons/swords';
import Target from 'lucide-react-native/icons/target';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TopicPanel} from '~/components/more/topicPanel';
import {Screen} from '~/components/ui/screen';

const TOPICS = [
  {key: 'winRate', icon: Percent},
  {key: 'average', icon: Scale},
  {key: 'suggestions', icon: Sparkles},
  {key: 'counters', icon: Swords},
  {key: 'elixir', icon: Droplet},
  {key: 'session', icon: Flame},
  {key: 'skill', icon: Target},
] as const;

export function MethodsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('more.methods.title')}>
      {TOPICS.map(({key, icon}) => (
        <TopicPanel
          key={key}
          icon={icon}
          title={t(`more.methods.sections.${key}.title`)}
          body={t(`more.methods.sections.${key}.body`)}
        />
      ))}
    </Screen>
  );
}
