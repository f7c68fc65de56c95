import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '~/theme';
import {AppText} from './appText';
import {Bevel} from './bevel';
import {Button, type ButtonVariant} from './button';
import {surfaceStyles} from './surfaceStyles';

interface EmptyStateAction {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  isLoading?: boolean;
  isDisabled?: boolean;
}

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: EmptyStateAction;
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.picture}>
        <View
          style={[surfaceStyles.raised, styles.backCard, styles.leftCard]}
        />
        <View
          style={[surfaceStyles.raised, styles.backCard, styles.rightCard]}
        />
        <Bevel variant="gold" style={styles.frontCard}>
          <View style={styles.cardFace}>
            <Icon size={40} color={colors.gold} strokeWidth={2.2} />
          </View>
        </Bevel>
      </View>
      <AppText variant="heading" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  picture: {width: 170, height: 112, alignItems: 'center'},
  backCard: {
    position: 'absolute',
    top: 16,
    width: 68,
    height: 84,
    borderRadius: radii.button,
    backgroundColor: colors.panelHighlight,
  },
  leftCard: {left: 12, transform: [{rotate: '-15deg'}]},
  rightCard: {right: 12, transform: [{rotate: '15deg'}]},
  frontCard: {width: 84, height: 104},
  cardFace: {
    position: 'absolute',
    inset: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.inset,
  },
  title: {fontSize: 19, lineHeight: 25},
  message: {maxWidth: 300},
  action: {minWidth: 180, maxWidth: '100%', marginTop: spacing.sm},
});
