import type {Card} from '~/api/schema';

const PREDICATE_BY_CATEGORY = {
  all: () => true,
  winCondition: card => card.roles.includes('winCondition'),
  troop: card => card.type === 'troop',
  spell: card => card.type === 'spell',
  building: card => card.type === 'building',
  airDefense: card => card.roles.includes('airDefense'),
  evolution: card => card.hasEvolution,
  hero: card => card.hasHero,
  champion: card => card.rarity === 'champion',
} satisfies Record<string, (card: Card) => boolean>;

export type CardCategory = keyof typeof PREDICATE_BY_CATEGORY;

export const CARD_CATEGORIES = Object.keys(
  PREDICATE_BY_CATEGORY,
) as CardCategory[];

/** Cheapest first, as in the game's collection; Mirror is last. */
export function selectCategory(cards: Card[], category: CardCategory): Card[] {
  const getCost = (card: Card): number => card.elixir ?? Number.MAX_VALUE;
  return cards
    .filter(PREDICATE_BY_CATEGORY[category])
    .sort(
      (first, second) =>
        getCost(first) - getCost(second) || (first.name < second.name ? -1 : 1),
    );
}
