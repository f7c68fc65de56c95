import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Battle, BattlePartner} from '~/api/schema';
import {SegmentedBar} from '~/components/ui/segmentedBar';
import {getOpponentDeck, getPlayerDeck} from '~/domain/battle';
import {useLinkedTag} from '~/store/profileStore';
import {BattleChancePanel} from './battleChancePanel';
import {BattleDeckPanel} from './battleDeckPanel';
import {formatCrowns} from './battleLabels';
import {BattleResultPanel} from './battleResultPanel';
import {CountersPanel} from './countersPanel';
import {LeakPanel} from './leakPanel';
import {ParticipantActions} from './participantActions';
import {TakeawaysPanel} from './takeawaysPanel';

interface BattleExplanationProps {
  battle: Battle;
}

/** A duel is explained one round at a time. */
export function BattleExplanation({
  battle,
}: BattleExplanationProps): ReactElement {
  const {t} = useTranslation();
  const isOwnBattle = useLinkedTag() === battle.playerTag;
  const [roundIndex, setRoundIndex] = useState(0);
  const duelRound = battle.rounds[roundIndex];
  const round = duelRound ?? battle;
  const {insight} = round;

  return (
    <>
      <BattleResultPanel battle={battle} />
      {duelRound && (
        <SegmentedBar<number>
          accessibilityLabel={t('session.battle.rounds')}
          options={battle.rounds.map((_, index) => ({
            value: index,
            label: t('session.battle.round', {number: index + 1}),
          }))}
          value={roundIndex}
          onChange={setRoundIndex}
        />
      )}
      <TakeawaysPanel
        title={t('session.battle.takeaways')}
        caption={
          duelRound &&
          t(`session.battle.roundResults.${duelRound.result}`, {
            score: formatCrowns(duelRound),
          })
        }
        takeaways={insight.takeaways}
      />
      <BattleChancePanel result={round.result} winChance={insight.winChance} />
      <BattleDeckPanel
        title={battle.oppName}
        caption={t('session.battle.deck.opponent')}
        cards={round.oppCards}
        towerTroop={round.oppTowerTroop}
        levelDiffs={insight.oppLevelDiffs}>
        <ParticipantActions
          tag={battle.oppTag}
          name={battle.oppName}
          deck={getOpponentDeck(round)}
        />
      </BattleDeckPanel>
      {battle.oppTeammate && (
        <PartnerPanel
          partner={battle.oppTeammate}
          caption={t('session.battle.deck.opponent')}
        />
      )}
      <BattleDeckPanel
        title={isOwnBattle ? t('session.battle.deck.own') : battle.playerName}
        cards={round.myCards}
        towerTroop={round.myTowerTroop}
        levelDiffs={insight.myLevelDiffs}>
        {!isOwnBattle && (
          <ParticipantActions
            tag={battle.playerTag}
            name={battle.playerName}
            deck={getPlayerDeck(round)}
          />
        )}
      </BattleDeckPanel>
      {battle.teammate && (
        <PartnerPanel
          partner={battle.teammate}
          caption={t('session.battle.deck.teammate')}
        />
      )}
      {insight.winChance && <CountersPanel insight={insight} />}
      <LeakPanel
        round={round}
        playerName={
          isOwnBattle ? t('session.battle.leak.you') : battle.playerName
        }
        opponentName={battle.oppName}
      />
    </>
  );
}

interface PartnerPanelProps {
  partner: BattlePartner;
  caption: string;
}

function PartnerPanel({
  partner: {tag, name, cards},
  caption,
}: PartnerPanelProps): ReactElement {
  return (
    <BattleDeckPanel title={name} caption={caption} cards={cards}>
      <ParticipantActions
        tag={tag}
        name={name}
        deck={{cards, towerTroopId: null}}
      />
    </BattleDeckPanel>
  );
}
