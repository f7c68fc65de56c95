import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '~/api/apiError';
import {useBattleSync} from '~/api/battles';
import {useCreateCoachReport} from '~/api/coachReports';
import type {CoachReport} from '~/api/schema';
import {showToast} from '~/components/ui/toast';
import {getErrorMessage} from '~/i18n/getErrorMessage';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useLinkedTag} from '~/store/profileStore';
import {useIsOnline} from './useIsOnline';

interface CoachRequest {
  onPress(): void;
  isLoading: boolean;
  isDisabled: boolean;
}

/** The props of a button that opens a new report, or the paywall once the free one is used. */
export function useCoachRequest(sessionId: string): CoachRequest {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const playerTag = useLinkedTag();
  const isOnline = useIsOnline();
  const {refetch: refetchBattles} = useBattleSync();
  const {mutate: createReport, isPending} = useCreateCoachReport();

  function openReport({id}: CoachReport): void {
    // The report can cite battles that were played after the last poll.
    refetchBattles();
    navigation.navigate('CoachReport', {reportId: id});
  }

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'coach_limit_reached')) {
      navigation.navigate('Paywall', {reason: 'coachLimit'});
    } else {
      showToast({
        tone: 'error',
        title: t('coach.requestFailed'),
        message: getErrorMessage(error),
      });
    }
  }

  return {
    onPress: () =>
      playerTag &&
      createReport(
        {playerTag, sessionId},
        {
          onSuccess: openReport,
          onError: handleError,
        },
      ),
    isLoading: isPending,
    isDisabled: !isOnline,
  };
}
