import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '~/components/ui/appText';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {colors, spacing} from '~/theme';

interface TakeawaysPanelProps {
  title: string;
  caption?: string;
  takeaways: string[];
}

export function TakeawaysPanel({
  takeaways,
  ...headerProps
}: TakeawaysPanelProps): ReactElement | null {
  if (takeaways.length === 0) {
    return null;
  }
  return (
    <Panel {...headerProps} style={styles.panel}>
      {takeaways.map(takeaway => (
        <Row key={takeaway} style={styles.row}>
          <Lightbulb size={18} color={colors.gold} strokeWidth={2.4} />
          <AppText style={styles.text}>{takeaway}</AppText>
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.sm},
  row: {alignItems: 'flex-start'},
  text: {flex: 1},
});
