import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MetaDeck} from '~/api/schema';
import {getCardIds} from '~/domain/deck';
import {
  CARD_RULES,
  countFilterTerms,
  type DeckFilter,
  EMPTY_DECK_FILTER,
  filterDecks,
  toggleArchetype,
  toggleCardRule,
} from '~/domain/deckList';
import {CardPicker} from '../cards/cardPicker';
import type {CardTileState} from '../cards/cardTile';
import {Button} from '../ui/button';
import {SegmentedBar} from '../ui/segmentedBar';
import {Sheet} from '../ui/sheet';
import {ArchetypeFilter} from './archetypeFilter';

const SECTIONS = [...CARD_RULES, 'archetypes'] as const;

interface DeckFilterSheetProps {
  /** The unfiltered list. */
  decks: MetaDeck[];
  filter: DeckFilter;
  onChange(filter: DeckFilter): void;
  onClose(): void;
}

export function DeckFilterSheet({
  decks,
  filter,
  onChange,
  onClose,
}: DeckFilterSheetProps): ReactElement {
  const {t} = useTranslation();
  const [section, setSection] = useState<keyof DeckFilter>('includedCardIds');
  const matchingDecks = useMemo(
    () => filterDecks(decks, filter),
    [decks, filter],
  );
  const playedCardIds = useMemo(
    () => new Set(matchingDecks.flatMap(({deck}) => getCardIds(deck))),
    [matchingDecks],
  );

  function getTileState(cardId: number): CardTileState {
    const isSelected = filter.includedCardIds.includes(cardId);
    return {
      isSelected,
      isExcluded: filter.excludedCardIds.includes(cardId),
      isDimmed: !isSelected && !playedCardIds.has(cardId),
    };
  }

  return (
    <Sheet
      isVisible
      isScrollable={false}
      title={t('decks.filter.title')}
      onClose={onClose}
      actions={
        <>
          <Button
            variant="blue"
            label={t('common.clear')}
            isDisabled={countFilterTerms(filter) === 0}
            onPress={() => onChange(EMPTY_DECK_FILTER)}
          />
          <Button
            isFlexible
            label={t('decks.filter.show', {count: matchingDecks.length})}
            onPress={onClose}
          />
        </>
      }>
      <SegmentedBar<keyof DeckFilter>
        accessibilityLabel={t('decks.filter.title')}
        options={SECTIONS.map(value => ({
          value,
          label: t(`decks.filter.sections.${value}`),
        }))}
        value={section}
        onChange={setSection}
      />
      {section === 'archetypes' ? (
        <ArchetypeFilter
          decks={decks}
          selectedArchetypes={filter.archetypes}
          onToggle={archetype => onChange(toggleArchetype(filter, archetype))}
        />
      ) : (
        <CardPicker
          getTileProps={card => getTileState(card.id)}
          onPick={card => onChange(toggleCardRule(filter, section, card.id))}
        />
      )}
    </Sheet>
  );
}
