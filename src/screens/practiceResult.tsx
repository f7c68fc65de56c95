import Share2 from 'lucide-react-native/icons/share-2';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RoundReplay} from '~/components/trainer/roundReplay';
import {RoundSummary} from '~/components/trainer/roundSummary';
import {Banner} from '~/components/ui/banner';
import {Button} from '~/components/ui/button';
import {Screen} from '~/components/ui/screen';
import {formatDecimal} from '~/domain/format';
import {countOverCommits, sumLeakedSeconds} from '~/domain/trainer/mistakes';
import {countStoppedPushes} from '~/domain/trainer/round';
import {useShareScore} from '~/hooks/useShareScore';
import {useAppNavigation, useRouteParams} from '~/navigation/navigationHooks';

export function PracticeResultScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {matchup, result, isPersonalBest} = useRouteParams<'PracticeResult'>();
  const {shareScore, isSharing} = useShareScore();

  function shareResult(): void {
    const {score, mistakes, round} = result;
    shareScore({
      headline: t('trainer.share.practiceHeadline'),
      score,
      lines: [
        t('trainer.share.practiceStopped', {
          stopped: countStoppedPushes(round),
          total: round.pushes.length,
        }),
        t('trainer.share.practiceSummary', {
          seconds: formatDecimal(sumLeakedSeconds(mistakes)),
          overCommits: countOverCommits(mistakes),
        }),
      ],
      cardIds: matchup.playerCardIds,
    });
  }

  return (
    <Screen
      title={t('trainer.result.title')}
      actionBar={
        <>
          <Button
            label={t('common.share')}
            variant="blue"
            icon={Share2}
            isLoading={isSharing}
            onPress={shareResult}
          />
          <Button
            label={t('trainer.result.again')}
            isFlexible
            onPress={() => navigation.replace('PracticeRound', {matchup})}
          />
        </>
      }>
      {isPersonalBest && (
        <Banner
          tone="success"
          icon={Trophy}
          title={t('trainer.result.personalBest')}
        />
      )}
      <RoundSummary result={result} />
      <RoundReplay result={result} />
    </Screen>
  );
}
