import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';
import {colors, fonts, MIN_TOUCH_SIZE, radii, spacing} from '~/theme';
import {IconButton} from './iconButton';
import {Row} from './row';

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  /** Also the accessibility label. */
  placeholder: string;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Row style={styles.box}>
      <Search size={18} color={colors.inputPlaceholder} strokeWidth={2.6} />
      <TextInput
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.inputPlaceholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          color="inputPlaceholder"
          icon={X}
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: spacing.md,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.button,
    backgroundColor: colors.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.inputText,
    fontFamily: fonts.bold,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
