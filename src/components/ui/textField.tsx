import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {colors, fonts, radii, spacing} from '~/theme';
import {AppText} from './appText';
import {IconButton} from './iconButton';
import {Row} from './row';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown under the field unless there is an `error`. */
  hint?: string;
  error?: string;
  /** Usually `<IconButton variant="plain" color="inputPlaceholder">`. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled input. With `secureTextEntry` it has a button that reveals the text. */
export function TextField({
  label,
  hint,
  error,
  trailing,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.inputPlaceholder}
          keyboardAppearance="dark"
          secureTextEntry={secureTextEntry && !isRevealed}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            color="inputPlaceholder"
            icon={isRevealed ? EyeOff : Eye}
            label={t(
              isRevealed ? 'common.hidePassword' : 'common.showPassword',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        hint !== undefined && <AppText variant="caption">{hint}</AppText>
      )}
    </View>
  );
}

interface FieldErrorProps {
  message: string;
}

export function FieldError({message}: FieldErrorProps): ReactElement {
  return (
    <Row accessible role="alert" aria-live="polite" gap="xs">
      <CircleAlert size={16} color={colors.loss} strokeWidth={2.6} />
      <AppText color="loss" style={styles.errorText}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.button,
    backgroundColor: colors.input,
  },
  focusedBox: {borderColor: colors.gold},
  invalidBox: {borderColor: colors.loss},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    color: colors.inputText,
    fontFamily: fonts.extraBold,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  errorText: {flex: 1},
});
