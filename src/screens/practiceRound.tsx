import Pause from 'lucide-react-native/icons/pause';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import {Arena} from '~/components/trainer/arena';
import {CardHand} from '~/components/trainer/cardHand';
import {ElixirBar} from '~/components/trainer/elixirBar';
import {PushNotice} from '~/components/trainer/pushNotice';
import {Button} from '~/components/ui/button';
import {Dialog} from '~/components/ui/dialog';
import {IconButton} from '~/components/ui/iconButton';
import {Screen} from '~/components/ui/screen';
import {StatRow, StatTile} from '~/components/ui/statTile';
import {DOUBLE_ELIXIR_TIME, ROUND_SECONDS} from '~/domain/trainer/elixirClock';
import {calculateRoundScore} from '~/domain/trainer/mistakes';
import {getElixir, getPendingPush} from '~/domain/trainer/round';
import {
  createTrainerResult,
  formatRoundTime,
} from '~/domain/trainer/trainerResult';
import {usePracticeRound} from '~/hooks/usePracticeRound';
import {useAppNavigation, useRouteParams} from '~/navigation/navigationHooks';
import {useTrainerStore} from '~/store/trainerStore';
import {spacing} from '~/theme';

export function PracticeRoundScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCardCatalog();
  const {matchup} = useRouteParams<'PracticeRound'>();
  const {round, clock, time, mistakes, playHandCard} =
    usePracticeRound(matchup);
  const isOver = time >= ROUND_SECONDS;
  const isDoubleElixir = time >= DOUBLE_ELIXIR_TIME;
  const elixir = getElixir(round, time);
  const resumeRound = (): void => clock.setIsRunning(true);

  useEffect(() => {
    if (isOver) {
      const {bestScore, saveResult} = useTrainerStore.getState();
      const result = createTrainerResult(matchup.battleId, round, catalog);
      saveResult(result);
      navigation.replace('PracticeResult', {
        matchup,
        result,
        isPersonalBest: bestScore !== null && result.score > bestScore,
      });
    }
  }, [isOver, round, matchup, catalog, navigation]);

  return (
    <Screen
      title={t('trainer.round.title')}
      isScrollable={false}
      headerRight={
        <IconButton
          icon={Pause}
          label={t('trainer.round.pause')}
          onPress={() => clock.setIsRunning(false)}
        />
      }>
      <View style={styles.content}>
        <StatRow>
          <StatTile
            value={formatRoundTime(Math.ceil(ROUND_SECONDS - time))}
            label={t('trainer.round.timeLeft')}
          />
          <StatTile
            value={calculateRoundScore(mistakes)}
            label={t('trainer.round.score')}
            color="gold"
          />
          <StatTile
            value={t(
              isDoubleElixir
                ? 'trainer.round.doubleRate'
                : 'trainer.round.singleRate',
            )}
            label={t('trainer.round.rate')}
            color={isDoubleElixir ? 'elixir' : 'text'}
          />
        </StatRow>
        <Arena round={round} time={clock.time} />
        <PushNotice push={getPendingPush(round, time)} time={time} />
        <CardHand round={round} elixir={elixir} onPlay={playHandCard} />
        <ElixirBar elixir={elixir} />
      </View>
      <Dialog
        isVisible={!clock.isRunning && !isOver}
        title={t('trainer.round.paused')}
        message={t('trainer.round.pausedMessage')}
        onClose={resumeRound}
        actions={
          <>
            <Button
              label={t('trainer.round.quit')}
              variant="blue"
              isFlexible
              onPress={navigation.goBack}
            />
            <Button
              label={t('trainer.round.resume')}
              isFlexible
              onPress={resumeRound}
            />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, padding: spacing.md, gap: spacing.sm},
});
