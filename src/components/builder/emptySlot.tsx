import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type ViewStyle} from 'react-native';
import {AppText} from '~/components/ui/appText';
import {ScalePressable} from '~/components/ui/scalePressable';
import {SPECIAL_SLOTS} from '~/domain/deckSlots';
import {colors, MAX_CONTROL_FONT_SCALE, radii} from '~/theme';

const COLOR_BY_SLOT = {
  evolution: 'elixir',
  hero: 'gold',
  wild: 'blue',
} as const;

interface EmptySlotProps {
  slotIndex: number;
  frame: ViewStyle;
  onPress(): void;
}

export function EmptySlot({
  slotIndex,
  frame,
  onPress,
}: EmptySlotProps): ReactElement {
  const {t} = useTranslation();
  const number = slotIndex + 1;
  const slot = SPECIAL_SLOTS[slotIndex];
  const name = slot && t(`builder.slots.names.${slot}`);
  const color = slot ? COLOR_BY_SLOT[slot] : 'textSecondary';

  return (
    <ScalePressable
      aria-label={
        name
          ? t('builder.slots.emptySpecial', {number, name})
          : t('builder.slots.empty', {number})
      }
      onPress={() => onPress()}
      style={[styles.slot, frame, slot && {borderColor: colors[color]}]}>
      <Plus size={22} color={colors[color]} strokeWidth={2.6} />
      {name && (
        <AppText
          variant="caption"
          color={color}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {name}
        </AppText>
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.inset,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.panelHighlight,
    backgroundColor: colors.inset,
  },
});
