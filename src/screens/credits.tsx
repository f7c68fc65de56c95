import Database from 'lucide-react-native/icons/database';
import Palette from 'lucide-react-native/icons/palette';
import Shapes from 'lucide-react-native/icons/shapes';
import Type from 'lucide-react-native/icons/type';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '~/components/ui/appText';
import {ListRow} from '~/components/ui/listRow';
import {Panel} from '~/components/ui/panel';
import {Screen} from '~/components/ui/screen';
import {useOpenUrl} from '~/hooks/useOpenUrl';

const CREDITS = [
  {key: 'cardArt', icon: Palette, url: 'https://game-icons.net/about.html'},
  {
    key: 'displayFont',
    icon: Type,
    url: 'https://fonts.google.com/specimen/Luckiest+Guy',
  },
  {
    key: 'textFont',
    icon: Type,
    url: 'https://fonts.google.com/specimen/Nunito',
  },
  {key: 'icons', icon: Shapes, url: 'https://lucide.dev/license'},
  {key: 'gameData', icon: Database, url: 'https://developer.clashroyale.com'},
] as const;

export function CreditsScreen(): ReactElement {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Screen title={t('more.credits.title')}>
      <Panel isFlush>
        {CREDITS.map(({key, icon, url}, index) => (
          <ListRow
            key={key}
            index={index}
            icon={icon}
            title={t(`more.credits.entries.${key}.title`)}
            subtitle={t(`more.credits.entries.${key}.body`)}
            onPress={() => openUrl(url)}
          />
        ))}
      </Panel>
      <AppText variant="caption" isCentered>
        {t('common.fanContentNotice')}
      </AppText>
    </Screen>
  );
}
