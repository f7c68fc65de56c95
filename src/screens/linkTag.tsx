import Flame from 'lucide-react-native/icons/flame';
import Layers from 'lucide-react-native/icons/layers';
import Swords from 'lucide-react-native/icons/swords';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLinkedProfile} from '~/api/players';
import type {PlayerProfile} from '~/api/schema';
import {LinkTagForm} from '~/components/onboarding/linkTagForm';
import {PlayerSummary} from '~/components/players/playerSummary';
import {AppText} from '~/components/ui/appText';
import {ListRow} from '~/components/ui/listRow';
import {Panel} from '~/components/ui/panel';
import {Screen} from '~/components/ui/screen';
import {showToast} from '~/components/ui/toast';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useProfileStore} from '~/store/profileStore';

const BENEFITS = [
  {key: 'levels', icon: Layers},
  {key: 'session', icon: Flame},
  {key: 'war', icon: Swords},
] as const;

export function LinkTagScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {playerTag, linkPlayer} = useProfileStore();
  const linkedProfile = useLinkedProfile();

  function confirmProfile({tag, name}: PlayerProfile): void {
    navigation.goBack();
    linkPlayer(tag);
    showToast({title: t('onboarding.link.linked', {name})});
  }

  return (
    <Screen
      title={t(
        playerTag ? 'onboarding.link.changeTitle' : 'onboarding.link.title',
      )}>
      <LinkTagForm onConfirm={confirmProfile} />
      {playerTag ? (
        <Panel title={t('onboarding.link.current')} caption={playerTag}>
          {linkedProfile && <PlayerSummary profile={linkedProfile} />}
        </Panel>
      ) : (
        <Panel isFlush title={t('onboarding.link.benefitsTitle')}>
          {BENEFITS.map(({key, icon}, index) => (
            <ListRow
              key={key}
              index={index + 1}
              icon={icon}
              title={t(`onboarding.link.benefits.${key}`)}
            />
          ))}
        </Panel>
      )}
      <AppText variant="caption" isCentered>
        {t('onboarding.link.privacy')}
      </AppText>
    </Screen>
  );
}
