import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CoachPlanReview} from '~/api/schema';
import {ListRow} from '~/components/ui/listRow';
import {Panel} from '~/components/ui/panel';
import {joinDetails} from '~/domain/format';
import {describeOutcome} from './coachLabels';
import {useOpenCitation} from './useOpenCitation';

const APPEARANCE_BY_STATUS = {
  met: {icon: CircleCheck, iconColor: 'win'},
  missed: {icon: CircleX, iconColor: 'loss'},
  untested: {icon: CircleDashed, iconColor: 'textSecondary'},
} as const;

interface ReviewPanelProps {
  review: CoachPlanReview;
}

export function ReviewPanel({review}: ReviewPanelProps): ReactElement {
  const {t} = useTranslation();
  const openCitation = useOpenCitation();
  const {wins, losses} = review.record;
  return (
    <Panel
      isFlush
      title={t('coach.review.title')}
      caption={t('coach.review.since', {wins, losses})}>
      {review.outcomes.map((outcome, index) => {
        const {step, status, record} = outcome;
        return (
          <ListRow
            key={step.text}
            index={index + 1}
            {...APPEARANCE_BY_STATUS[status]}
            title={step.text}
            subtitle={joinDetails(
              t(`coach.review.statuses.${status}`),
              describeOutcome(outcome),
            )}
            onPress={record ? () => openCitation(step.text, record) : undefined}
          />
        );
      })}
    </Panel>
  );
}
