import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getRoundEvent} from '~/domain/trainer/roundEvent';
import {getPendingPush, type Round} from '~/domain/trainer/round';
import {colors, spacing} from '~/theme';
import {CardTile} from '../cards/cardTile';
import {OutlinedText} from '../ui/outlinedText';
import {Row} from '../ui/row';
import {surfaceStyles} from '../ui/surfaceStyles';
import {ArenaField, RIVER_POSITION} from './arenaField';
import {PushMarker} from './pushMarker';

const DEPLOYED_SECONDS = 3;
const COLOR_BY_EVENT = {
  leaking: colors.loss,
  overCommitted: colors.loss,
  stopped: colors.title,
};

interface ArenaProps {
  round: Round;
  /** Negative during the countdown. */
  time: number;
}

export function Arena({round, time}: ArenaProps): ReactElement {
  const {t} = useTranslation();
  const [size, setSize] = useState({width: 0, height: 0});
  const push = getPendingPush(round, time);
  const event = getRoundEvent(round, time);
  const deployedPlays = round.plays.filter(
    play => time - play.time < DEPLOYED_SECONDS,
  );

  return (
    <View style={[surfaceStyles.raised, styles.arena]}>
      <View
        style={styles.field}
        onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
        <ArenaField width={size.width} height={size.height} />
        {push && time >= 0 && (
          <PushMarker
            key={push.index}
            push={push}
            time={time}
            fieldHeight={size.height}
          />
        )}
        <Row gap="xs" isWrapping style={styles.deployedCards}>
          {deployedPlays.map((play, index) => (
            <CardTile key={index} cardId={play.cardId} width={36} />
          ))}
        </Row>
        <View style={styles.callout}>
          {time < 0 && (
            <OutlinedText size={72} outlineColor={colors.outline}>
              {String(Math.ceil(-time))}
            </OutlinedText>
          )}
          {event && (
            <OutlinedText
              size={32}
              color={COLOR_BY_EVENT[event]}
              outlineColor={colors.outline}>
              {t(`trainer.round.${event}`)}
            </OutlinedText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  arena: {flex: 1, overflow: 'hidden'},
  field: {flex: 1},
  deployedCards: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    width: '32%',
  },
  callout: {
    position: 'absolute',
    top: `${RIVER_POSITION * 100 + 8}%`,
    left: 0,
    right: 0,
    alignItems: 'center',
  },
});
