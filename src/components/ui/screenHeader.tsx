import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, gradients, spacing} from '~/theme';
import {AppText} from './appText';
import {GradientFill} from './gradientFill';
import {IconButton} from './iconButton';
import {OutlinedText} from './outlinedText';
import {Row} from './row';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {paddingTop: insets.top}]}>
      <GradientFill gradient={gradients.header} />
      <Row style={styles.content}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <View style={styles.titles}>
          <OutlinedText role="heading" size={subtitle === undefined ? 27 : 22}>
            {title}
          </OutlinedText>
          {subtitle !== undefined && (
            <AppText
              variant="caption"
              color="text"
              numberOfLines={1}
              style={styles.subtitle}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing && <Row gap="xs">{trailing}</Row>}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    overflow: 'hidden',
    borderBottomWidth: 3,
    borderBottomColor: colors.woodOutline,
    boxShadow: `0 3px 6px ${colors.shadow}`,
  },
  content: {
    minHeight: 60,
    paddingHorizontal: spacing.md - 1,
    paddingVertical: spacing.xs,
  },
  titles: {flex: 1, alignItems: 'flex-start'},
  subtitle: {maxWidth: '100%', paddingLeft: 2},
});
