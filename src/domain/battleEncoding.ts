/** The stored form of a battle. Cards as tuples take a quarter of the space of objects. */
import type {Battle, BattleCard, BattleRound} from '~/api/schema';

type EncodedCard = [
  cardId: number,
  level: number,
  evolutionLevel: 0 | 1,
  isHero: 0 | 1,
];

type RoundWith<Card, Round = BattleRound> = Omit<
  Round,
  'myCards' | 'oppCards'
> & {
  myCards: Card[];
  oppCards: Card[];
};

type BattleWith<Card> = RoundWith<Card, Omit<Battle, 'rounds'>> & {
  rounds: RoundWith<Card>[];
};

export type EncodedBattle = BattleWith<EncodedCard>;

export function encodeBattle(battle: Battle): EncodedBattle {
  return mapCards(battle, (card: BattleCard): EncodedCard => [
    card.cardId,
    card.level,
    card.evolutionLevel,
    card.isHero ? 1 : 0,
  ]);
}

export function decodeBattle(battle: EncodedBattle): Battle {
  return mapCards(
    battle,
    ([cardId, level, evolutionLevel, isHero]: EncodedCard): BattleCard => ({
      cardId,
      level,
      evolutionLevel,
      isHero: isHero === 1,
    }),
  );
}

function mapCards<From, To>(
  battle: BattleWith<From>,
  convert: (card: From) => To,
): BattleWith<To> {
  const mapDecks = ({
    myCards,
    oppCards,
  }: RoundWith<From>): Pick<RoundWith<To>, 'myCards' | 'oppCards'> => ({
    myCards: myCards.map(convert),
    oppCards: oppCards.map(convert),
  });
  return {
    ...battle,
    ...mapDecks(battle),
    rounds: battle.rounds.map(round => ({...round, ...mapDecks(round)})),
  };
}
