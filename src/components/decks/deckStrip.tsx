import type {ReactElement} from 'react';
import {DECK_SIZE, type DeckCard} from '~/domain/deck';
import {DeckGrid, type DeckGridProps} from './deckGrid';

/** A deck's cards in one row of small tiles. It should lead to a view with names. */
export function DeckStrip<Card extends DeckCard & {level?: number}>(
  props: Omit<DeckGridProps<Card>, 'columnCount'>,
): ReactElement {
  return <DeckGrid {...props} columnCount={DECK_SIZE} />;
}
