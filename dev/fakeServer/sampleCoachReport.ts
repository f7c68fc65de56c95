import type {CoachPlanStep, CoachRecord, CoachReport} from '~/api/schema';
import {FAKE_PLAYER_TAGS} from './playersRoutes';
import {getSampleCardIds, HOG_CYCLE, LOG_BAIT} from './sampleDecks';

const [HOG_RIDER = 0, GOBLIN_BARREL = 0, CANNON = 0, TESLA = 0] =
  getSampleCardIds('Hog Rider, Goblin Barrel, Cannon, Tesla');

/** A report with every section. Each claim cites `battleIds`. */
export function createCoachReport(
  id: string,
  battleIds: string[] = ['#2PP-2026-03-10T12:00:00.000Z'],
): CoachReport {
  const createRecord = (wins: number, losses: number): CoachRecord => ({
    wins,
    losses,
    expectedWinRate: 0.52,
    battleIds,
  });
  const createStep = (
    kind: CoachPlanStep['kind'],
    text: string,
    reason: string,
    cardId: number | null = null,
  ): CoachPlanStep => ({
    kind,
    text,
    reason,
    cardId,
    battleIds,
    target: 2,
    archetype: null,
    deckCardIds: [],
  });
  const breakStep = createStep(
    'stopAfterLosses',
    'Take a 30-minute break after 2 losses in a row',
    'After 2 losses in a row you won 6 of 28 (21%, expected 52%).',
  );
  const matchupStep = createStep(
    'prepareMatchup',
    'Save The Log for their Goblin Barrel',
    'Facing Goblin Barrel Bait you won 2 of 16 (13%, expected 52%).',
    GOBLIN_BARREL,
  );
  const leakStep = createStep(
    'cutLeak',
    'Cut your leak to 3.2 elixir a battle',
    'You now leak 4.6 elixir in a typical battle, 1.8 more than other players.',
  );
  const plan = [breakStep, matchupStep, leakStep];

  return {
    id,
    sessionId: '5b0e7f0c-3c1d-4a5e-9b1a-2f6d8c4e7a10',
    playerTag: FAKE_PLAYER_TAGS.member,
    playerName: 'River Fox',
    name: null,
    createdAt: '2026-03-10T12:30:00Z',
    battleCount: 160,
    keyCardId: HOG_RIDER,
    lossesTo: ['Goblin Barrel Bait'],
    leakNotes: [leakStep.reason],
    tiltNote: `Your results fall off by more than luck explains. ${breakStep.reason}`,
    nextPlan: plan.map(step => step.text),
    findings: {
      overall: createRecord(86, 74),
      lastSession: createRecord(5, 3),
      matchups: {
        archetypes: [
          {
            name: 'Goblin Barrel Bait',
            cardId: GOBLIN_BARREL,
            record: createRecord(2, 14),
            isSignificant: true,
          },
        ],
        cards: [],
        bestArchetype: null,
      },
      tilt: {
        verdict: 'afterLosses',
        threshold: 2,
        record: createRecord(6, 22),
        byPriorLosses: [
          {first: 0, last: 0, record: createRecord(60, 36)},
          {first: 1, last: 1, record: createRecord(20, 16)},
          {first: 2, last: 2, record: createRecord(4, 12)},
          {first: 3, last: null, record: createRecord(2, 10)},
        ],
        byBattleNumber: [
          {first: 1, last: 3, record: createRecord(36, 28)},
          {first: 4, last: 6, record: createRecord(30, 26)},
          {first: 7, last: 9, record: createRecord(20, 20)},
          {first: 10, last: null, record: null},
        ],
      },
      leak: {
        medianLeak: 4.6,
        earlierMedianLeak: 5.1,
        typicalLeak: 2.8,
        battleCount: 30,
        worstBattleIds: battleIds,
        hotspots: [
          {
            dimension: 'sessionPart',
            name: 'Battles 7 and up',
            cardId: null,
            medianLeak: 7.2,
            otherMedianLeak: 4.1,
            battleCount: 40,
            battleIds,
            isSignificant: true,
          },
        ],
      },
      swap: {
        removedCardId: CANNON,
        removedLevel: 13,
        addedCardId: TESLA,
        addedLevel: 14,
        deck: {
          ...HOG_CYCLE,
          cards: HOG_CYCLE.cards.map(card =>
            card.cardId === CANNON ? {...card, cardId: TESLA} : card,
          ),
        },
        winRateGain: 0.014,
        opponentCount: 100,
        helpsAgainst: 'Balloon Cycle',
        battleIds,
      },
      deckChoice: {
        verdict: 'stayOnEstimate',
        mode: 'ladder',
        opponentLevel: 13.4,
        current: {
          name: 'Hog 2.6',
          deck: HOG_CYCLE,
          meanLevel: 13.3,
          winRate: 0.53,
          metaBattleCount: 31_207,
          record: createRecord(80, 66),
        },
        alternative: {
          name: 'Log Bait',
          deck: LOG_BAIT,
          meanLevel: 13.1,
          winRate: 0.51,
          metaBattleCount: 18_020,
          record: null,
        },
      },
      plan,
      review: {
        record: createRecord(11, 9),
        outcomes: [
          {
            step: {...leakStep, text: 'Cut your leak to 4.8 elixir a battle'},
            status: 'met',
            record: createRecord(11, 9),
            value: 4.4,
          },
          {
            step: {
              ...breakStep,
              text: 'Take a 30-minute break after 3 losses in a row',
            },
            status: 'missed',
            record: createRecord(1, 3),
            value: null,
          },
          {
            step: {...matchupStep, text: 'Save Cannon for their Golem'},
            status: 'untested',
            record: null,
            value: null,
          },
        ],
      },
      isSampleData: false,
    },
  };
}
