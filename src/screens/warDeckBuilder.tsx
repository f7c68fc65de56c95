import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LockedPreview} from '~/components/account/lockedPreview';
import {NoTagState} from '~/components/ui/noTagState';
import {Screen} from '~/components/ui/screen';
import {EXAMPLE_PLAN} from '~/components/warDeckBuilder/examplePlan';
import {PlannedDeckPanel} from '~/components/warDeckBuilder/plannedDeckPanel';
import {PlanScreen} from '~/components/warDeckBuilder/planScreen';
import {PlanSummary} from '~/components/warDeckBuilder/planSummary';
import {useIsPro} from '~/hooks/useIsPro';
import {useLinkedTag} from '~/store/profileStore';

export function WarDeckBuilderScreen(): ReactElement {
  const {t} = useTranslation();
  const isPro = useIsPro();
  const playerTag = useLinkedTag();

  if (isPro && playerTag !== null) {
    return <PlanScreen key={playerTag} playerTag={playerTag} />;
  }
  return (
    <Screen title={t('warDecks.builder.title')}>
      {isPro ? (
        <NoTagState message={t('warDecks.builder.noTag')} />
      ) : (
        <LockedPreview
          title={t('warDecks.builder.lockedTitle')}
          body={t('warDecks.builder.lockedBody')}>
          <PlanSummary plan={EXAMPLE_PLAN} />
          {EXAMPLE_PLAN.decks.map((deck, index) => (
            <PlannedDeckPanel
              key={deck.deckKey}
              deck={deck}
              number={index + 1}
            />
          ))}
        </LockedPreview>
      )}
    </Screen>
  );
}
