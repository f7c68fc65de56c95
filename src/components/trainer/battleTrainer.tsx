import ChartLine from 'lucide-react-native/icons/chart-line';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Battle, ElixirScore} from '~/api/schema';
import {DECK_SIZE, getCardIds} from '~/domain/deck';
import {formatDecimal} from '~/domain/format';
import {useShareScore} from '~/hooks/useShareScore';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useTrainerResult} from '~/store/trainerStore';
import {Banner} from '../ui/banner';
import {Button} from '../ui/button';
import {IconButton} from '../ui/iconButton';
import {ListRow} from '../ui/listRow';
import {Panel} from '../ui/panel';
import {Screen} from '../ui/screen';
import {BattleElixirPanel} from './battleElixirPanel';
import {PracticePanel} from './practicePanel';

interface BattleTrainerProps {
  battle: Battle;
}

export function BattleTrainer({battle}: BattleTrainerProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {shareScore, isSharing} = useShareScore();
  const lastResult = useTrainerResult(battle.id);
  const {elixirScore} = battle.insight;
  const matchup = {
    battleId: battle.id,
    playerCardIds: getCardIds({cards: battle.myCards}),
    opponentCardIds: getCardIds({cards: battle.oppCards}),
  };
  const hasFullDecks =
    battle.myCards.length === DECK_SIZE && battle.oppCards.length === DECK_SIZE;

  function shareBattleScore({score, mode}: ElixirScore): void {
    shareScore({
      headline: t('trainer.share.battleHeadline'),
      score,
      lines: [
        t('trainer.battle.ranking', {score, mode: t(`common.modes.${mode}`)}),
        t('trainer.share.battleLeak', {
          player: formatDecimal(battle.elixirLeaked),
          opponent: formatDecimal(battle.oppElixirLeaked),
        }),
      ],
      cardIds: matchup.playerCardIds,
    });
  }

  return (
    <Screen
      title={t('trainer.title')}
      subtitle={t('trainer.versus', {name: battle.oppName})}
      headerRight={
        elixirScore && (
          <IconButton
            icon={Share2}
            label={t('common.share')}
            isDisabled={isSharing}
            onPress={() => shareBattleScore(elixirScore)}
          />
        )
      }
      actionBar={
        <Button
          label={t('trainer.practice.start')}
          isFlexible
          isDisabled={!hasFullDecks}
          onPress={() => navigation.navigate('PracticeRound', {matchup})}
        />
      }>
      <BattleElixirPanel battle={battle} />
      {lastResult && (
        <Panel isFlush>
          <ListRow
            icon={ChartLine}
            title={t('trainer.practice.lastRound', {score: lastResult.score})}
            subtitle={t('trainer.practice.lastRoundHint')}
            onPress={() =>
              navigation.navigate('PracticeResult', {
                matchup,
                result: lastResult,
              })
            }
          />
        </Panel>
      )}
      {hasFullDecks ? (
        <PracticePanel battle={battle} />
      ) : (
        <Banner title={t('trainer.practice.needsFullDecks')} />
      )}
    </Screen>
  );
}
