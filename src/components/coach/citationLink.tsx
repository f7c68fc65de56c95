import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '~/components/ui/appText';
import {
  ScalePressable,
  WIDE_PRESSED_SCALE,
} from '~/components/ui/scalePressable';
import {colors, MIN_TOUCH_SIZE, spacing} from '~/theme';
import {useOpenCitation, type Citation} from './useOpenCitation';

interface CitationLinkProps {
  label: string;
  /** Names the list of battles. Defaults to `label`. */
  title?: string;
  citation: Citation;
}

export function CitationLink({
  label,
  title = label,
  citation,
}: CitationLinkProps): ReactElement {
  const openCitation = useOpenCitation();
  return (
    <ScalePressable
      onPress={() => openCitation(title, citation)}
      pressedScale={WIDE_PRESSED_SCALE}
      style={styles.link}>
      <AppText variant="label" color="gold" style={styles.label}>
        {label}
      </AppText>
      <ChevronRight size={16} color={colors.gold} strokeWidth={3} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
  },
  label: {flexShrink: 1},
});
