import type {LucideIcon} from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, gradients, spacing} from '~/theme';
import {AppText} from './appText';
import {Button} from './button';
import {GradientFill} from './gradientFill';
import {Row} from './row';
import {surfaceStyles} from './surfaceStyles';

const APPEARANCE_BY_TONE = {
  info: {surface: colors.inset, iconColor: colors.blue, icon: Info},
  success: {surface: colors.winSurface, iconColor: colors.win, icon: Info},
  notice: {
    surface: colors.goldSurface,
    iconColor: colors.gold,
    icon: TriangleAlert,
  },
  warning: {
    surface: gradients.warning[1],
    iconColor: colors.title,
    icon: TriangleAlert,
  },
  danger: {
    surface: colors.lossSurface,
    iconColor: colors.loss,
    icon: TriangleAlert,
  },
};

interface BannerProps {
  title: string;
  message?: string;
  tone?: keyof typeof APPEARANCE_BY_TONE;
  icon?: LucideIcon;
  action?: {label: string; onPress(): void; isLoading?: boolean};
}

export function Banner({
  title,
  message,
  tone = 'info',
  icon,
  action,
}: BannerProps): ReactElement {
  const appearance = APPEARANCE_BY_TONE[tone];
  const Icon = icon ?? appearance.icon;
  return (
    <Row
      gap="md"
      style={[
        surfaceStyles.raised,
        styles.banner,
        {backgroundColor: appearance.surface},
      ]}>
      {tone === 'warning' && <GradientFill gradient={gradients.warning} />}
      <Icon size={24} color={appearance.iconColor} strokeWidth={2.4} />
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText style={styles.message}>{message}</AppText>
        )}
      </View>
      {action && <Button size="small" variant="blue" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    overflow: 'hidden',
  },
  texts: {flex: 1},
  title: {fontSize: 15},
  message: {fontSize: 13, lineHeight: 18},
});
