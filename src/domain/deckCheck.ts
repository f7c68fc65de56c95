import type {Card} from '~/api/schema';
import type {CardCatalog} from './cardCatalog';
import {DECK_SIZE, getCardIds} from './deck';
import {
  arrangeSlots,
  findDeckViolation,
  isChampion,
  type Slots,
} from './deckSlots';

type CardRole = Card['roles'][number];

/** With fewer cards, a missing role is just a card that has not been picked yet. */
const MIN_CARDS_FOR_ROLE_CHECK = 5;
const KNIGHT_ID = 26000000;

/** `fixRoles` are the roles of a card to offer; `stapleId` is offered without a ranking. */
const ROLE_RULES = {
  noWinCondition: {
    roles: ['winCondition', 'secondaryWinCondition'],
    fixRoles: ['winCondition'],
    stapleId: 26000021, // Hog Rider
  },
  noAirDefense: {
    roles: ['airDefense'],
    fixRoles: ['airDefense'],
    stapleId: 26000014, // Musketeer
  },
  noSpell: {
    roles: ['smallSpell', 'bigSpell'],
    fixRoles: ['smallSpell', 'bigSpell'],
    stapleId: 28000001, // Arrows
  },
} satisfies Record<
  string,
  {roles: CardRole[]; fixRoles: CardRole[]; stapleId: number}
>;

type RoleProblem = keyof typeof ROLE_RULES;

export type DeckProblem =
  RoleProblem | 'tooManyChampions' | 'misplacedChampion';

export function isRoleProblem(problem: DeckProblem): problem is RoleProblem {
  return problem in ROLE_RULES;
}

export function findDeckProblems(
  slots: Slots,
  catalog: CardCatalog,
): DeckProblem[] {
  const cards = slots.filter(card => card !== null);
  const problems: DeckProblem[] =
    cards.length >= MIN_CARDS_FOR_ROLE_CHECK
      ? findRoleProblems(getCardIds({cards}), catalog)
      : [];
  if (findDeckViolation({cards}, catalog.getCard) === 'tooManyChampions') {
    return ['tooManyChampions', ...problems];
  }
  return findMisplacedChampion(slots, catalog) === undefined
    ? problems
    : ['misplacedChampion', ...problems];
}

export function findMisplacedChampion(
  slots: Slots,
  {getCard}: CardCatalog,
): number | undefined {
  const arrangedSlots = arrangeSlots(slots, getCard);
  return slots.find(
    (card, slotIndex) =>
      card !== null &&
      isChampion(card.cardId, getCard) &&
      arrangedSlots[slotIndex]?.cardId !== card.cardId,
  )?.cardId;
}

/**
 * The card that a fix removes: a third champion, or the card of a full deck whose roles the other
 * cards cover best. Null if a fix only adds a card.
 */
export function selectCardToReplace(
  slots: Slots,
  catalog: CardCatalog,
): number | null {
  const cards = slots.filter(card => card !== null);
  const cardIds = getCardIds({cards}).reverse();
  if (findDeckViolation({cards}, catalog.getCard) === 'tooManyChampions') {
    return cardIds.find(cardId => isChampion(cardId, catalog.getCard)) ?? null;
  }
  if (cardIds.length < DECK_SIZE) {
    return null;
  }
  const calculateCoverage = (cardId: number): number => {
    const otherIds = cardIds.filter(otherId => otherId !== cardId);
    const holderCounts = catalog
      .getCard(cardId)
      .roles.map(
        role => otherIds.filter(id => hasAnyRole(id, [role], catalog)).length,
      );
    const missingRoleCount = findRoleProblems(otherIds, catalog).length;
    return Math.min(DECK_SIZE, ...holderCounts) - missingRoleCount * DECK_SIZE;
  };
  return cardIds.reduce((best, cardId) =>
    calculateCoverage(cardId) > calculateCoverage(best) ? cardId : best,
  );
}

/** The first of `candidateIds` that fixes `problem`. Without a ranking, staples come first. */
export function selectCardToAdd(
  problem: Exclude<DeckProblem, 'misplacedChampion'>,
  candidateIds: number[],
  isRanked: boolean,
  catalog: CardCatalog,
): number | undefined {
  const rule = isRoleProblem(problem) ? ROLE_RULES[problem] : null;
  const fixIds = candidateIds.filter(
    cardId =>
      !isChampion(cardId, catalog.getCard) &&
      (rule === null || hasAnyRole(cardId, rule.fixRoles, catalog)),
  );
  const stapleId = rule?.stapleId ?? KNIGHT_ID;
  return !isRanked && fixIds.includes(stapleId) ? stapleId : fixIds[0];
}

function findRoleProblems(
  cardIds: number[],
  catalog: CardCatalog,
): RoleProblem[] {
  return (Object.keys(ROLE_RULES) as RoleProblem[]).filter(
    problem =>
      !cardIds.some(id => hasAnyRole(id, ROLE_RULES[problem].roles, catalog)),
  );
}

function hasAnyRole(
  cardId: number,
  roles: CardRole[],
  catalog: CardCatalog,
): boolean {
  return catalog.getCard(cardId).roles.some(role => roles.includes(role));
}
