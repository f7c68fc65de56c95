import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TextButton} from '../ui/textButton';

interface ShowAllButtonProps {
  /** The label while the list is collapsed. */
  label: string;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

/** The last row of a panel whose list can be expanded. */
export function ShowAllButton({
  label,
  isExpanded,
  onChange,
}: ShowAllButtonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <TextButton
        label={isExpanded ? t('decks.detail.showFewer') : label}
        onPress={() => onChange(!isExpanded)}
      />
    </View>
  );
}

const styles = StyleSheet.create({row: {marginVertical: -10}});
