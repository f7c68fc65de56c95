import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, MAX_CONTROL_FONT_SCALE, radii, spacing} from '~/theme';
import {AppText} from './appText';
import {Row} from './row';

const COLORS_BY_TONE = {
  neutral: {surface: 'inset', text: 'textSecondary'},
  warning: {surface: 'goldSurface', text: 'gold'},
  win: {surface: 'winSurface', text: 'win'},
  loss: {surface: 'lossSurface', text: 'loss'},
  gold: {surface: 'gold', text: 'textOnGold'},
  evolution: {surface: 'evolution', text: 'text'},
} as const;

interface BadgeProps {
  label: string;
  /** `warning` is for "Low data", `gold` for Pro. */
  tone?: keyof typeof COLORS_BY_TONE;
  icon?: LucideIcon;
}

export function Badge({
  label,
  tone = 'neutral',
  icon: Icon,
}: BadgeProps): ReactElement {
  const {surface, text} = COLORS_BY_TONE[tone];
  return (
    <Row gap="xs" style={[styles.badge, {backgroundColor: colors[surface]}]}>
      {Icon && <Icon size={12} color={colors[text]} strokeWidth={3} />}
      <AppText
        variant="caption"
        color={text}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </AppText>
    </Row>
  );
}

interface RankBadgeProps {
  rank: number;
  isHighlighted?: boolean;
}

export function RankBadge({
  rank,
  isHighlighted = false,
}: RankBadgeProps): ReactElement {
  return (
    <View style={[styles.rank, isHighlighted && styles.highlightedRank]}>
      <AppText
        variant="figureSmall"
        color={isHighlighted ? 'textOnGold' : 'text'}>
        {rank}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  rank: {
    minWidth: 25,
    minHeight: 25,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.panelHighlight,
  },
  highlightedRank: {backgroundColor: colors.gold},
});
