import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import {useSuggestions, type PartialDeck} from '~/api/suggestions';
import {CardTile} from '~/components/cards/cardTile';
import {Button} from '~/components/ui/button';
import {ListRow} from '~/components/ui/listRow';
import {Panel} from '~/components/ui/panel';
import {Skeleton} from '~/components/ui/skeleton';
import {
  findMisplacedChampion,
  isRoleProblem,
  selectCardToAdd,
  selectCardToReplace,
  type DeckProblem,
} from '~/domain/deckCheck';
import {createDeckCard, type Slots} from '~/domain/deckSlots';
import {useBuilderCollection} from '~/hooks/useBuilderCollection';
import {useDraftEditor} from '~/hooks/useDraftEditor';

const TILE_WIDTH = 32;

interface DeckFix {
  cardId: number;
  description: string;
  apply(): void;
}

interface DeckCheckPanelProps {
  problems: DeckProblem[];
  slots: Slots;
  partialDeck: PartialDeck;
}

export function DeckCheckPanel({
  problems,
  slots,
  partialDeck,
}: DeckCheckPanelProps): ReactElement {
  const {t} = useTranslation();
  const catalog = useCardCatalog();
  const editor = useDraftEditor();
  const {ownedCardById} = useBuilderCollection();
  const removedId = selectCardToReplace(slots, catalog);
  const ranking = useSuggestions({
    ...partialDeck,
    cardIds: partialDeck.cardIds.filter(cardId => cardId !== removedId),
  });
  const candidateIds = (
    ranking.data?.rankedCardIds ?? catalog.cards.map(card => card.id)
  ).filter(
    id => !partialDeck.cardIds.includes(id) && ownedCardById?.has(id) !== false,
  );
  const getName = (cardId: number): string => catalog.getCard(cardId).name;

  function findFix(problem: DeckProblem): DeckFix | null {
    if (problem === 'misplacedChampion') {
      const cardId = findMisplacedChampion(slots, catalog)!;
      const description = t('builder.check.moveFix', {name: getName(cardId)});
      return {cardId, description, apply: editor.arrangeSlots};
    }
    // The replacement of a third champion also supplies a missing role, if there is one.
    const cardId = selectCardToAdd(
      problem === 'tooManyChampions'
        ? (problems.find(isRoleProblem) ?? problem)
        : problem,
      candidateIds,
      ranking.isSuccess,
      catalog,
    );
    if (cardId === undefined || ranking.isLoading) {
      return null;
    }
    const added = getName(cardId);
    return removedId === null
      ? {
          cardId,
          description: t('builder.check.addFix', {added}),
          apply: () => editor.addCard(createDeckCard(cardId, 'base')),
        }
      : {
          cardId,
          description: t('builder.check.swapFix', {
            added,
            removed: getName(removedId),
          }),
          apply: () => editor.replaceCard(removedId, cardId),
        };
  }

  return (
    <Panel isFlush testID="deck-check">
      {problems.map((problem, index) => {
        const fix = findFix(problem);
        const title = t(`builder.check.problems.${problem}`);
        return (
          <ListRow
            key={problem}
            index={index}
            title={title}
            titleColor="gold"
            subtitle={fix?.description}
            leading={
              fix ? (
                <CardTile cardId={fix.cardId} width={TILE_WIDTH} />
              ) : (
                <Skeleton width={TILE_WIDTH} height={38} />
              )
            }
            action={
              <Button
                size="small"
                variant="blue"
                label={t('builder.check.apply')}
                accessibilityLabel={t('builder.check.applyLabel', {title})}
                isDisabled={fix === null}
                onPress={() => fix?.apply()}
              />
            }
          />
        );
      })}
    </Panel>
  );
}
