import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '~/components/ui/appText';
import {OutlinedText} from '~/components/ui/outlinedText';
import {spacing} from '~/theme';

interface AccountHeroProps {
  picture: ReactNode;
  title: string;
  message: string;
}

export function AccountHero({
  picture,
  title,
  message,
}: AccountHeroProps): ReactElement {
  return (
    <View style={styles.hero}>
      <View aria-hidden>{picture}</View>
      <OutlinedText role="heading" size={24}>
        {title}
      </OutlinedText>
      <AppText isCentered color="textSecondary">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
