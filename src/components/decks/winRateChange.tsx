import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {ReactElement} from 'react';
import {formatSigned} from '~/domain/format';
import {i18n} from '~/i18n/i18n';
import {colors, MAX_CONTROL_FONT_SCALE} from '~/theme';
import {AppText} from '../ui/appText';
import {Row} from '../ui/row';

/** A smaller change is displayed as 0.0 points. */
const MIN_VISIBLE_CHANGE = 0.0005;

const RISING = {Icon: TrendingUp, color: 'win'} as const;
const FALLING = {Icon: TrendingDown, color: 'loss'} as const;
const STEADY = {Icon: MoveRight, color: 'textSecondary'} as const;

interface WinRateChangeProps {
  /** Since the previous period, from -1 to 1. */
  change: number;
}

export function WinRateChange({change}: WinRateChangeProps): ReactElement {
  const direction = change > 0 ? RISING : FALLING;
  const {Icon, color} =
    Math.abs(change) < MIN_VISIBLE_CHANGE ? STEADY : direction;
  return (
    <Row accessible aria-label={describeWinRateChange(change)} gap="xs">
      <Icon size={15} color={colors[color]} strokeWidth={2.6} />
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {formatSigned(change * 100)}
      </AppText>
    </Row>
  );
}

export function describeWinRateChange(change: number): string {
  return i18n.t('decks.change', {points: formatSigned(change * 100)});
}
