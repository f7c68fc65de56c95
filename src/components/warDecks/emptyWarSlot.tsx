import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '~/components/ui/appText';
import {
  ScalePressable,
  WIDE_PRESSED_SCALE,
} from '~/components/ui/scalePressable';
import {colors, radii, spacing} from '~/theme';

interface EmptyWarSlotProps {
  number: number;
  onPress(): void;
}

export function EmptyWarSlot({
  number,
  onPress,
}: EmptyWarSlotProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ScalePressable
      onPress={() => onPress()}
      pressedScale={WIDE_PRESSED_SCALE}
      style={styles.slot}>
      <Plus size={22} color={colors.blue} strokeWidth={3} />
      <AppText variant="label">{t('warDecks.check.addDeck', {number})}</AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  slot: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.panelHighlight,
    borderRadius: radii.panel,
    backgroundColor: colors.inset,
  },
});
