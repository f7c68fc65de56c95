import Hash from 'lucide-react-native/icons/hash';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlayerProfile} from '~/api/players';
import {PlayerBattleList} from '~/components/lookup/playerBattleList';
import {ProfileSkeleton} from '~/components/stats/profileStates';
import {IconButton} from '~/components/ui/iconButton';
import {QueryView} from '~/components/ui/queryView';
import {Screen} from '~/components/ui/screen';
import {showToast} from '~/components/ui/toast';
import {useRouteParams} from '~/navigation/navigationHooks';
import {useServices} from '~/services/servicesContext';
import {useRecentPlayersStore} from '~/store/recentPlayersStore';

export function PlayerProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const {clipboard, haptics} = useServices();
  const {playerTag} = useRouteParams<'PlayerProfile'>();
  const query = usePlayerProfile(playerTag);
  const profile = query.data;
  const insertPlayer = useRecentPlayersStore(state => state.insertPlayer);

  useEffect(() => {
    if (profile) {
      const {tag, name, trophies, clan} = profile;
      insertPlayer({tag, name, trophies, clanName: clan?.name ?? null});
    }
  }, [profile, insertPlayer]);

  function copyTag(): void {
    clipboard.setText(playerTag);
    haptics.trigger('success');
    showToast({title: t('players.profile.tagCopied')});
  }

  return (
    <Screen
      title={t('players.profile.title')}
      subtitle={profile?.name ?? playerTag}
      isScrollable={!profile}
      headerRight={
        <IconButton
          icon={Hash}
          label={t('players.profile.copyTag')}
          onPress={copyTag}
        />
      }>
      {profile ? (
        <PlayerBattleList profile={profile} profileQuery={query} />
      ) : (
        <QueryView query={query} skeleton={<ProfileSkeleton />}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
