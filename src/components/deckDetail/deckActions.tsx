import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Deck} from '~/domain/deck';
import {useCopyDeck} from '~/hooks/useCopyDeck';
import {useIsNarrowScreen} from '~/hooks/useIsNarrowScreen';
import {useOpenInBuilder} from '~/hooks/useOpenInBuilder';
import {useIsDeckSaved, useSaveDeck} from '~/hooks/useSaveDeck';
import {Button} from '../ui/button';

interface DeckActionsProps {
  deck: Deck;
  name: string | undefined;
  isLegal: boolean;
}

/** The buttons of the deck detail's action bar. */
export function DeckActions({
  deck,
  name,
  isLegal,
}: DeckActionsProps): ReactElement {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const copyDeck = useCopyDeck();
  const saveDeck = useSaveDeck();
  const openInBuilder = useOpenInBuilder();
  const isSaved = useIsDeckSaved(deck);
  return (
    <>
      <Button
        variant={isSaved ? 'gold' : 'blue'}
        label={t(isSaved ? 'decks.detail.saved' : 'common.save')}
        isDisabled={!isLegal}
        onPress={() => saveDeck(deck, {source: 'meta', name})}
      />
      <Button
        variant="blue"
        label={t('common.tabs.Builder')}
        accessibilityLabel={t('decks.detail.openInBuilder')}
        onPress={() => openInBuilder(deck)}
      />
      <Button
        isFlexible
        label={t(isNarrow ? 'decks.copy.short' : 'decks.copy.toGame')}
        accessibilityLabel={t('decks.copy.toGame')}
        isDisabled={!isLegal}
        onPress={() => copyDeck(deck)}
      />
    </>
  );
}
