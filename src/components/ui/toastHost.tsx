import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {BOTTOM_BAR_HEIGHT, buttonPalettes, colors, spacing} from '~/theme';
import {AppText} from './appText';
import {Button} from './button';
import {Row} from './row';
import {surfaceStyles} from './surfaceStyles';
import {transferActiveToast, type ToastAction, type ToastTone} from './toast';

const ICON_BY_TONE = {
  success: {Icon: CircleCheck, color: buttonPalettes.green.edge},
  error: {Icon: CircleAlert, color: buttonPalettes.red.edge},
  info: {Icon: Info, color: buttonPalettes.blue.edge},
};

const toastConfig: ToastConfig = {
  success: params => <ToastCard {...params} tone="success" />,
  error: params => <ToastCard {...params} tone="error" />,
  info: params => <ToastCard {...params} tone="info" />,
};

/** Shows toasts above the bottom bars. A native modal covers the app's host, so it mounts its own. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  useEffect(() => transferActiveToast, []);
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_BAR_HEIGHT + spacing.lg}
    />
  );
}

interface ToastCardProps extends ToastConfigParams<
  {action?: ToastAction} | undefined
> {
  tone: ToastTone;
}

function ToastCard({
  tone,
  text1,
  text2,
  props,
  isVisible,
  hide,
}: ToastCardProps): ReactElement | null {
  if (!isVisible) {
    return null;
  }
  const {Icon, color} = ICON_BY_TONE[tone];
  const action = props?.action;
  return (
    <Row role="alert" gap="md" style={[surfaceStyles.raised, styles.card]}>
      <Icon size={24} color={color} strokeWidth={2.6} />
      <View style={styles.texts}>
        <AppText variant="label" color="inputText">
          {text1}
        </AppText>
        {text2 ? (
          <AppText variant="caption" color="inputText">
            {text2}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Button
          size="small"
          variant="gold"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    minHeight: 56,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.input,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  texts: {flex: 1, paddingVertical: spacing.sm},
});
