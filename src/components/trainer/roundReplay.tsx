import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import {formatDecimal} from '~/domain/format';
import {ROUND_SECONDS} from '~/domain/trainer/elixirClock';
import {getElixir} from '~/domain/trainer/round';
import {
  formatRoundTime,
  type TrainerResult,
} from '~/domain/trainer/trainerResult';
import {useRoundClock} from '~/hooks/useRoundClock';
import {colors, radii} from '~/theme';
import {CardTile} from '../cards/cardTile';
import {AppText} from '../ui/appText';
import {IconButton} from '../ui/iconButton';
import {Inset} from '../ui/inset';
import {Panel} from '../ui/panel';
import {Row} from '../ui/row';
import {MistakeList} from './mistakeList';
import {TimelineScrubber} from './timelineScrubber';

const REPLAY_SPEED = 5;
const LEGEND_KEYS = ['leak', 'overCommit', 'push'] as const;

interface RoundReplayProps {
  result: TrainerResult;
}

export function RoundReplay({result}: RoundReplayProps): ReactElement {
  const {t} = useTranslation();
  const {getCard} = useCardCatalog();
  const {time, isRunning, setTime, setIsRunning} = useRoundClock({
    speed: REPLAY_SPEED,
  });
  const lastPlay = result.round.plays.filter(play => play.time <= time).at(-1);

  function seekTo(seconds: number): void {
    setIsRunning(false);
    setTime(seconds);
  }

  function togglePlayback(): void {
    setTime(time % ROUND_SECONDS);
    setIsRunning(!isRunning);
  }

  return (
    <>
      <Panel title={t('trainer.result.timeline')}>
        <Row gap="md">
          <IconButton
            icon={isRunning ? Pause : Play}
            label={t(
              isRunning
                ? 'trainer.result.pauseReplay'
                : 'trainer.result.playReplay',
            )}
            onPress={togglePlayback}
          />
          <View style={styles.readout}>
            <AppText variant="heading">
              {t('trainer.result.readout', {
                time: formatRoundTime(time),
                elixir: formatDecimal(getElixir(result.round, time)),
              })}
            </AppText>
            <AppText variant="caption" numberOfLines={1}>
              {lastPlay
                ? t('trainer.result.lastPlayed', {
                    name: getCard(lastPlay.cardId).name,
                  })
                : t('trainer.result.nothingPlayed')}
            </AppText>
          </View>
          {lastPlay && <CardTile cardId={lastPlay.cardId} width={36} />}
        </Row>
        <Inset>
          <TimelineScrubber result={result} time={time} onSeek={seekTo} />
        </Inset>
        <Row gap="md" isWrapping>
          {LEGEND_KEYS.map(key => (
            <Row key={key} gap="xs">
              <View style={legendStyles[key]} />
              <AppText variant="caption">{t(`trainer.result.${key}`)}</AppText>
            </Row>
          ))}
        </Row>
      </Panel>
      <MistakeList mistakes={result.mistakes} onSelect={seekTo} />
    </>
  );
}

const styles = StyleSheet.create({
  readout: {flex: 1},
});

const legendStyles = {
  leak: {
    width: 18,
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.loss,
  },
  overCommit: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.gold,
  },
  push: {width: 10, height: 14, backgroundColor: colors.panelHighlight},
};
