import Calculator from 'lucide-react-native/icons/calculator';
import Hash from 'lucide-react-native/icons/hash';
import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccountBanner} from '~/components/account/accountBanner';
import {AccountSettings} from '~/components/more/accountSettings';
import {DeleteDataPanel} from '~/components/more/deleteDataPanel';
import {TiltAlertsRow} from '~/components/session/tiltAlertsRow';
import {AppText} from '~/components/ui/appText';
import {ListRow} from '~/components/ui/listRow';
import {Panel} from '~/components/ui/panel';
import {Screen} from '~/components/ui/screen';
import {SectionHeader} from '~/components/ui/sectionHeader';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useLinkedTag} from '~/store/profileStore';
import {version} from '../../app.json';

const ABOUT_PAGES = [
  {route: 'Methods', key: 'methods', icon: Calculator},
  {route: 'Privacy', key: 'privacy', icon: ShieldCheck},
  {route: 'Credits', key: 'credits', icon: Heart},
] as const;

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const playerTag = useLinkedTag();

  return (
    <Screen title={t('more.settings.title')}>
      <AccountBanner />
      <SectionHeader title={t('more.settings.playerSection')} />
      <Panel isFlush>
        <ListRow
          icon={Hash}
          title={t(`more.settings.${playerTag ? 'changeTag' : 'linkTag'}`)}
          subtitle={playerTag ?? t('more.settings.noTag')}
          onPress={() => navigation.navigate('LinkTag')}
        />
        <TiltAlertsRow index={1} />
      </Panel>
      <SectionHeader title={t('more.settings.accountSection')} />
      <AccountSettings />
      <SectionHeader title={t('more.settings.aboutSection')} />
      <Panel isFlush>
        {ABOUT_PAGES.map(({route, key, icon}, index) => (
          <ListRow
            key={route}
            index={index}
            icon={icon}
            title={t(`more.${key}.link`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Panel>
      <DeleteDataPanel />
      <AppText variant="label" color="textSecondary" isCentered>
        {t('more.settings.version', {version})}
      </AppText>
      <AppText variant="caption" isCentered>
        {t('common.fanContentNotice')}
      </AppText>
    </Screen>
  );
}
