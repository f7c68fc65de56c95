import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import type {WarDeckOption} from '~/api/schema';
import {Button} from '~/components/ui/button';
import {createWarDeck} from '~/domain/warDecks/warDeckSet';
import {useWarDeckSets} from '~/hooks/useWarDeckSets';
import {useAppNavigation} from '~/navigation/navigationHooks';

interface SavePlanButtonProps {
  plannedDecks: WarDeckOption[];
  isLoading: boolean;
}

/** Saves the decks as a set or, once they are saved, opens that set in the war deck check. */
export function SavePlanButton({
  plannedDecks,
  isLoading,
}: SavePlanButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCardCatalog();
  const {findSet, saveSet, replaceDraft} = useWarDeckSets();
  const decks = plannedDecks.map(({cards, name}) =>
    createWarDeck({cards, towerTroopId: null}, name, catalog),
  );
  const savedSet = findSet(decks);

  function handlePress(): void {
    if (savedSet) {
      replaceDraft({slots: savedSet.slots, setId: savedSet.id});
      navigation.navigate('ClanWar', {segment: 'warDecks'}, {pop: true});
    } else {
      saveSet(decks);
    }
  }

  return (
    <Button
      isFlexible
      variant={savedSet ? 'blue' : 'green'}
      label={t(savedSet ? 'warDecks.builder.openSet' : 'warDecks.check.save')}
      isLoading={isLoading}
      onPress={handlePress}
    />
  );
}
