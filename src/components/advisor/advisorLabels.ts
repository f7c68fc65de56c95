import type {AdvisedDeck} from '~/api/schema';
import type {CardCatalog} from '~/domain/cardCatalog';
import type {DeckCard} from '~/domain/deck';
import {formatSigned} from '~/domain/format';
import {i18n} from '~/i18n/i18n';

/** A deck whose cards have a `level` only if the player owns them, as the card tiles expect. */
export function getLevelledCards({
  cards,
}: AdvisedDeck): (DeckCard & {level?: number})[] {
  return cards.map(card => ({...card, level: card.level ?? undefined}));
}

/** A win rate difference of 0.014 becomes "+1.4". */
export function formatPoints(difference: number): string {
  return formatSigned(difference * 100);
}

/** "Evo Knight" or "Hero Knight". */
export function formatFormName(card: DeckCard, catalog: CardCatalog): string {
  return i18n.t(`advisor.forms.${card.isHero ? 'hero' : 'evolution'}`, {
    name: catalog.getCard(card.cardId).name,
  });
}
