import type {CardList} from '~/api/schema';
import {type CardCatalog, createCardCatalog} from '~/domain/cardCatalog';
import {i18n} from '~/i18n/i18n';
import bundledCardList from './cards.json';

/** The cards of this build, updated and extended by `serverLists`. */
export function extendBundledCatalog(...serverLists: CardList[]): CardCatalog {
  return createCardCatalog(
    [bundledCardList as CardList, ...serverLists],
    i18n.t('decks.card.unknown'),
  );
}

export const bundledCatalog = extendBundledCatalog();
