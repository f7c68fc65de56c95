import type {CardCatalog} from './cardCatalog';

/** Mirror has no cost of its own. */
const VARIABLE_ELIXIR_COST = 1.5;
const CYCLE_CARD_COUNT = 4;

function getElixirCosts(cardIds: number[], catalog: CardCatalog): number[] {
  return cardIds.map(id => catalog.getCard(id).elixir ?? VARIABLE_ELIXIR_COST);
}

function sumCosts(costs: number[]): number {
  return costs.reduce((total, cost) => total + cost, 0);
}

/** Rounded half up to one decimal. A partial deck gives the mean of its cards; an empty one, 0. */
export function calculateAverageElixir(
  cardIds: number[],
  catalog: CardCatalog,
): number {
  const total = sumCosts(getElixirCosts(cardIds, catalog));
  return Math.round((total * 10) / Math.max(cardIds.length, 1)) / 10;
}

/** The elixir needed to get back to a card: the cost of the four cheapest cards. */
export function calculateCycleCost(
  cardIds: number[],
  catalog: CardCatalog,
): number {
  const costs = getElixirCosts(cardIds, catalog).sort(
    (first, second) => first - second,
  );
  return sumCosts(costs.slice(0, CYCLE_CARD_COUNT));
}
