import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, MAX_CONTROL_FONT_SCALE, spacing, type ColorName} from '~/theme';
import {AppText} from './appText';
import {Inset} from './inset';
import {Row} from './row';

interface StatTileProps {
  /** A string, or nested text for a figure in several colours. */
  value: ReactNode;
  label: string;
  color?: ColorName;
  icon?: LucideIcon;
}

/** A key figure above its label. The tiles of one `StatRow` share its width. */
export function StatTile({
  value,
  label,
  color = 'text',
  icon: Icon,
}: StatTileProps): ReactElement {
  return (
    <Inset accessible style={styles.tile}>
      <Row gap="xs">
        {Icon && <Icon size={16} color={colors[color]} strokeWidth={2.6} />}
        <AppText
          variant="figure"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}>
          {value}
        </AppText>
      </Row>
      <AppText
        variant="caption"
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </AppText>
    </Inset>
  );
}

interface StatRowProps {
  children: ReactNode;
}

export function StatRow({children}: StatRowProps): ReactElement {
  return <Row style={styles.row}>{children}</Row>;
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
  },
  value: {flexShrink: 1},
  row: {alignItems: 'stretch', columnGap: 6},
});
