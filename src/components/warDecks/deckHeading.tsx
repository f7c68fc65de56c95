import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '~/components/ui/appText';
import {RankBadge} from '~/components/ui/badge';
import {Row} from '~/components/ui/row';

interface DeckHeadingProps {
  /** The deck's position in its set, from 1. */
  number?: number;
  name: string;
  details: string;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function DeckHeading({
  number,
  name,
  details,
  children,
}: DeckHeadingProps): ReactElement {
  return (
    <Row>
      {number !== undefined && <RankBadge rank={number} />}
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption">{details}</AppText>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1},
});
