import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatCount, joinDetails} from '~/domain/format';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {
  useRecentPlayersStore,
  type RecentPlayer,
} from '~/store/recentPlayersStore';
import {colors} from '~/theme';
import {AppText} from '../ui/appText';
import {IconButton} from '../ui/iconButton';
import {ListRow} from '../ui/listRow';
import {Panel} from '../ui/panel';
import {Row} from '../ui/row';
import {showUndoToast} from '../ui/toast';

export function RecentPlayersPanel(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {players, insertPlayer, removePlayer} = useRecentPlayersStore();

  function removeWithUndo(player: RecentPlayer, index: number): void {
    removePlayer(player.tag);
    showUndoToast(t('players.lookup.removed', {name: player.name}), () =>
      insertPlayer(player, index),
    );
  }

  return (
    <Panel isFlush title={t('players.lookup.recent')}>
      {players.map((player, index) => (
        <ListRow
          key={player.tag}
          testID="recentPlayer"
          index={index + 1}
          title={player.name}
          subtitle={joinDetails(player.tag, player.clanName)}
          trailing={
            <Row gap="xs">
              <Trophy size={15} color={colors.gold} strokeWidth={2.6} />
              <AppText variant="label">{formatCount(player.trophies)}</AppText>
            </Row>
          }
          action={
            <IconButton
              variant="plain"
              icon={X}
              label={t('players.lookup.remove', {name: player.name})}
              onPress={() => removeWithUndo(player, index)}
            />
          }
          onPress={() =>
            navigation.navigate('PlayerProfile', {playerTag: player.tag})
          }
        />
      ))}
    </Panel>
  );
}
