import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from './chip';
import type {SelectOption} from './segmentedBar';

export interface SortOrder<Key> {
  key: Key;
  isDescending: boolean;
}

interface SortChipsProps<Key> {
  options: readonly (SelectOption<Key> & {startsAscending?: boolean})[];
  order: SortOrder<Key>;
  onChange(order: SortOrder<Key>): void;
}

/** One chip per sort key, for a `ChipRow`. Pressing the selected chip reverses the order. */
export function SortChips<Key extends string>({
  options,
  order,
  onChange,
}: SortChipsProps<Key>): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {options.map(({value, label, startsAscending = false}) =>
        value === order.key ? (
          <Chip
            key={value}
            label={label}
            accessibilityLabel={t(
              order.isDescending ? 'common.descending' : 'common.ascending',
              {label},
            )}
            isSelected
            trailingIcon={order.isDescending ? ArrowDown : ArrowUp}
            onPress={() =>
              onChange({key: value, isDescending: !order.isDescending})
            }
          />
        ) : (
          <Chip
            key={value}
            label={label}
            onPress={() =>
              onChange({key: value, isDescending: !startsAscending})
            }
          />
        ),
      )}
    </>
  );
}
