import {DECK_SIZE, getCardIds, type Deck} from './deck';

/** Tower Princess, which every player owns. */
export const DEFAULT_TOWER_TROOP_ID = 159000000;

const WEB_LINK_PREFIX = 'https://link.clashroyale.com/en?';
const MAX_MESSAGE_LENGTH = 10_000;
const LINK_QUERY_PATTERN =
  /(?:clashroyale:\/\/copyDeck|link\.clashroyale\.com\/deck\/[\w-]*\/?)\?([\w=&;/,+-]*)/i;
const ASCII_ESCAPE_PATTERN = /%(?:25)*([2-7][0-9a-f])/gi;
const ZERO_WIDTH_PATTERN = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const CARD_ID_PATTERN = /^\d{8}$/;
const TOWER_TROOP_PATTERN = /(?:^|&)tt=(\d{9})(?!\d)/;

export type DeckLinkError =
  | 'noLink'
  | 'messageTooLong'
  | 'invalidCards'
  | 'duplicateCards'
  | 'wrongCardCount';

export type DeckLinkResult = {deck: Deck} | {error: DeckLinkError};

/**
 * The `clashroyale://` link, for `canOpenUrl`. The game equips forms by position, so `deck` must
 * have passed through `arrangeDeck`. Concatenated because URL libraries escape the semicolons.
 */
export function buildGameSchemeLink(deck: Deck): string {
  const cardIds = getCardIds(deck).join(';');
  const slots = deck.cards.map(() => 0).join(';');
  const towerTroopId = deck.towerTroopId ?? DEFAULT_TOWER_TROOP_ID;
  return `clashroyale://copyDeck?deck=${cardIds}&slots=${slots}&tt=${towerTroopId}`;
}

/** The https link that is opened, copied and shared. */
export function buildDeckLink(deck: Deck): string {
  return WEB_LINK_PREFIX + buildGameSchemeLink(deck);
}

/** Reads the first deck link in `message`. A link carries no forms, so all cards are base cards. */
export function parseDeckLink(message: string): DeckLinkResult {
  if (message.length > MAX_MESSAGE_LENGTH) {
    return {error: 'messageTooLong'};
  }
  const query = LINK_QUERY_PATTERN.exec(unescapeMessage(message))?.[1];
  if (query === undefined) {
    return {error: 'noLink'};
  }
  const deckParameter = /(?:^|&)deck=([^&]*)/.exec(query)?.[1] ?? '';
  const idTexts = deckParameter.split(/[;,]/).filter(Boolean);
  const error = findCardListError(idTexts);
  if (error) {
    return {error};
  }
  const towerTroopText = TOWER_TROOP_PATTERN.exec(query)?.[1];
  return {
    deck: {
      cards: idTexts.map(idText => ({
        cardId: Number(idText),
        evolutionLevel: 0,
        isHero: false,
      })),
      towerTroopId: towerTroopText ? Number(towerTroopText) : null,
    },
  };
}

/** Messengers and browsers percent-encode links, escape `&` and insert invisible break points. */
function unescapeMessage(message: string): string {
  return message
    .replace(ZERO_WIDTH_PATTERN, '')
    .replace(/&amp;/gi, '&')
    .replace(ASCII_ESCAPE_PATTERN, (_match, hexCode: string) =>
      String.fromCharCode(parseInt(hexCode, 16)),
    );
}

function findCardListError(idTexts: string[]): DeckLinkError | null {
  if (idTexts.length !== DECK_SIZE) {
    return 'wrongCardCount';
  }
  if (!idTexts.every(idText => CARD_ID_PATTERN.test(idText))) {
    return 'invalidCards';
  }
  return new Set(idTexts).size < DECK_SIZE ? 'duplicateCards' : null;
}
