import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Swords from 'lucide-react-native/icons/swords';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TopicPanel} from '~/components/more/topicPanel';
import {Screen} from '~/components/ui/screen';

const TOPICS = [
  {key: 'phone', icon: Smartphone},
  {key: 'server', icon: Server},
  {key: 'game', icon: Swords},
  {key: 'deletion', icon: Trash},
] as const;

export function PrivacyScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('more.privacy.title')}>
      {TOPICS.map(({key, icon}) => (
        <TopicPanel
          key={key}
          icon={icon}
          title={t(`more.privacy.sections.${key}.title`)}
          body={t(`more.privacy.sections.${key}.body`)}
        />
      ))}
    </Screen>
  );
}
