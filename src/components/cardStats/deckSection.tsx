import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MetaDeck} from '~/api/schema';
import {DeckRow} from '~/components/decks/deckRow';
import {SectionHeader} from '~/components/ui/sectionHeader';
import {TextButton} from '~/components/ui/textButton';
import {useDeckRowActions} from '~/hooks/useDeckRowActions';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 10;

interface DeckSectionProps {
  title: string;
  decks: MetaDeck[];
  averageWinRate: number;
  /** Called before a deck's screen opens, so that a sheet can close. */
  onBeforeOpen?(): void;
}

/** Copyable deck rows inside a scroll view, revealed a page at a time. */
export function DeckSection({
  title,
  decks,
  averageWinRate,
  onBeforeOpen,
}: DeckSectionProps): ReactElement {
  const {t} = useTranslation();
  const {onOpen, onCopy} = useDeckRowActions();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function openDeck(deck: MetaDeck): void {
    onBeforeOpen?.();
    onOpen(deck);
  }

  return (
    <>
      <SectionHeader
        title={title}
        caption={t('cards.deckCount', {count: decks.length})}
      />
      {decks.slice(0, rowCount).map(deck => (
        <DeckRow
          key={deck.deckKey}
          deck={deck}
          averageWinRate={averageWinRate}
          onOpen={openDeck}
          onCopy={onCopy}
        />
      ))}
      {decks.length > rowCount && (
        <TextButton
          label={t('cards.showMoreDecks')}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </>
  );
}
