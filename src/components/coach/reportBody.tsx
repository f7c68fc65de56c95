import type {ReactElement} from 'react';
import type {CoachReport} from '~/api/schema';
import {DataStamp} from '~/components/ui/dataStamp';
import {DeckChoicePanel} from './deckChoicePanel';
import {LeakSpotsPanel} from './leakSpotsPanel';
import {OverviewPanel} from './overviewPanel';
import {PlanPanel} from './planPanel';
import {ReviewPanel} from './reviewPanel';
import {SwapPanel} from './swapPanel';
import {TiltPanel} from './tiltPanel';
import {WeakMatchupsPanel} from './weakMatchupsPanel';

interface ReportBodyProps {
  report: CoachReport;
}

export function ReportBody({report}: ReportBodyProps): ReactElement {
  const {findings} = report;
  const {review, matchups, leak, deckChoice} = findings;
  // The server leaves out the matchups when there are too few battles to compare any groups.
  const hasComparisons = matchups !== null;
  return (
    <>
      <OverviewPanel
        overall={findings.overall}
        lastSession={findings.lastSession}
      />
      <DataStamp
        details={report.playerName}
        updatedAt={report.createdAt}
        isSampleData={findings.isSampleData}
      />
      <PlanPanel steps={findings.plan} />
      {review && <ReviewPanel review={review} />}
      <WeakMatchupsPanel matchups={matchups} />
      <TiltPanel
        tilt={findings.tilt}
        note={report.tiltNote}
        hasChart={hasComparisons}
      />
      {leak && <LeakSpotsPanel leak={leak} hasSearched={hasComparisons} />}
      {hasComparisons && <SwapPanel swap={findings.swap} />}
      {deckChoice && <DeckChoicePanel choice={deckChoice} />}
    </>
  );
}
