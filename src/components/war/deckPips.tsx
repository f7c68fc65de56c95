import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {DECKS_PER_DAY} from '~/domain/war/memberGroups';
import {useIsNarrowScreen} from '~/hooks/useIsNarrowScreen';
import {buttonPalettes, colors} from '~/theme';
import {AppText} from '../ui/appText';
import {Row} from '../ui/row';

interface DeckPipsProps {
  usedCount: number;
  isOverdue: boolean;
}

/** Decks used today, as four small cards and as "1/4". */
export function DeckPips({usedCount, isOverdue}: DeckPipsProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={isNarrow ? styles.stacked : styles.inline}>
      <Row style={styles.pips}>
        {Array.from({length: DECKS_PER_DAY}, (_, index) => (
          <View
            key={index}
            style={[
              styles.pip,
              isNarrow && styles.smallPip,
              index < usedCount && styles.usedPip,
            ]}
          />
        ))}
      </Row>
      <AppText variant="label" color={isOverdue ? 'loss' : 'text'}>
        {`${usedCount}/${DECKS_PER_DAY}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: {flexDirection: 'row', alignItems: 'center', gap: 8},
  stacked: {alignItems: 'center'},
  pips: {columnGap: 3},
  pip: {width: 14, height: 20, borderRadius: 4, backgroundColor: colors.track},
  smallPip: {width: 11, height: 15, borderRadius: 3},
  usedPip: {
    backgroundColor: buttonPalettes.green.face[0],
    borderBottomWidth: 3,
    borderBottomColor: buttonPalettes.green.face[1],
  },
});
