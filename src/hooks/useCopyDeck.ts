import {useCallback} from 'react';
import {useCardCatalog} from '~/api/cards';
import {useLinkedProfile} from '~/api/players';
import {showToast} from '~/components/ui/toast';
import type {Deck} from '~/domain/deck';
import {buildDeckLink, buildGameSchemeLink} from '~/domain/deckLink';
import {arrangeDeck, findDeckViolation} from '~/domain/deckSlots';
import {selectTowerTroopId} from '~/domain/towerTroop';
import {i18n} from '~/i18n/i18n';
import type {LinkingService} from '~/services/services';
import {useServices} from '~/services/servicesContext';

/** The returned function opens a deck in the game, or else puts its link on the clipboard. */
export function useCopyDeck(): (deck: Deck) => Promise<void> {
  const {clipboard, haptics, linking} = useServices();
  const {getCard} = useCardCatalog();
  const profile = useLinkedProfile();

  return useCallback(
    async deck => {
      const violation = findDeckViolation(deck, getCard);
      if (violation) {
        haptics.trigger('warning');
        showToast({
          tone: 'error',
          title: i18n.t('decks.copy.rejected'),
          message: i18n.t(`decks.copy.violations.${violation}`),
        });
        return;
      }
      const towerTroopId = selectTowerTroopId(deck.towerTroopId, profile);
      const arrangedDeck = arrangeDeck({...deck, towerTroopId}, getCard);
      haptics.trigger('success');
      const outcome = await openInGame(arrangedDeck, linking);
      if (outcome !== 'opened') {
        clipboard.setText(buildDeckLink(arrangedDeck));
        showToast({
          title: i18n.t('decks.copy.linkCopied'),
          message: i18n.t(`decks.copy.${outcome}`),
        });
      }
    },
    [clipboard, getCard, haptics, linking, profile],
  );
}

async function openInGame(
  deck: Deck,
  linking: LinkingService,
): Promise<'opened' | 'gameMissing' | 'openFailed'> {
  try {
    // An https link always opens, so only the game's own scheme reveals whether it is installed.
    if (!(await linking.canOpenUrl(buildGameSchemeLink(deck)))) {
      return 'gameMissing';
    }
    await linking.openUrl(buildDeckLink(deck));
    return 'opened';
  } catch {
    return 'openFailed';
  }
}
