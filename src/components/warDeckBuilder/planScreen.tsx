import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWarDeckPlan} from '~/api/warDecks';
import {MetaStamp} from '~/components/cardStats/metaStamp';
import {Banner} from '~/components/ui/banner';
import {QueryView} from '~/components/ui/queryView';
import {Screen} from '~/components/ui/screen';
import {SkeletonPanels} from '~/components/ui/skeleton';
import {usePlanOptions} from '~/hooks/usePlanOptions';
import {PlanControls} from './planControls';
import {PlannedDeckList} from './plannedDeckList';
import {PlanSummary} from './planSummary';
import {SavePlanButton} from './savePlanButton';

const SKELETON_HEIGHTS = [130, 370, 370];

interface PlanScreenProps {
  playerTag: string;
}

/** The four-deck builder of a Pro user with a linked tag. */
export function PlanScreen({playerTag}: PlanScreenProps): ReactElement {
  const {t} = useTranslation();
  const [options, setOptions] = usePlanOptions(playerTag);
  const query = useWarDeckPlan(playerTag, options);
  const shortageKey =
    options.excludedCardIds.length > 0
      ? 'shortageExcludedMessage'
      : 'shortageMessage';

  return (
    <Screen
      title={t('warDecks.builder.title')}
      onRefresh={query.refetch}
      actionBar={
        query.data?.missingCardCount === 0 ? (
          <SavePlanButton
            plannedDecks={query.data.decks}
            isLoading={query.isPlaceholderData}
          />
        ) : undefined
      }>
      <PlanControls options={options} onChange={setOptions} />
      <QueryView
        query={query}
        skeleton={<SkeletonPanels heights={SKELETON_HEIGHTS} />}>
        {plan => (
          <>
            {plan.missingCardCount > 0 && (
              <Banner
                tone="notice"
                title={t('warDecks.builder.shortageTitle', {
                  count: plan.missingCardCount,
                })}
                message={t(`warDecks.builder.${shortageKey}`)}
              />
            )}
            <PlanSummary plan={plan} />
            <PlannedDeckList
              decks={plan.decks}
              isOutdated={query.isPlaceholderData}
              options={options}
              onOptionsChange={setOptions}
            />
            <MetaStamp query={query} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
