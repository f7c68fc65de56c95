import X from 'lucide-react-native/icons/x';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, gradients, MIN_TOUCH_SIZE, spacing} from '~/theme';
import {GradientFill} from './gradientFill';
import {IconButton} from './iconButton';
import {OutlinedText} from './outlinedText';
import {Row} from './row';
import {surfaceStyles} from './surfaceStyles';
import {ToastHost} from './toastHost';

const ENTRY_SPRING = {stiffness: 420, damping: 26, mass: 0.7};

interface ModalFrameProps {
  title: string;
  placement: 'center' | 'bottom';
  isFullHeight?: boolean;
  closesOnBackdropPress?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** The backdrop, title bar, keyboard avoidance and Android back handling of dialogs and sheets. */
export function ModalFrame({
  title,
  placement,
  isFullHeight = false,
  closesOnBackdropPress = true,
  onClose,
  children,
}: ModalFrameProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isSheet = placement === 'bottom';
  const entryProgress = useSharedValue(0);
  useEffect(
    () =>
      entryProgress.set(
        withSpring(1, {...ENTRY_SPRING, overshootClamping: isSheet}),
      ),
    [entryProgress, isSheet],
  );
  const entryStyle = useAnimatedStyle(() => ({
    transform: isSheet
      ? [{translateY: 120 * (1 - entryProgress.get())}]
      : [{scale: 0.85 + 0.15 * entryProgress.get()}],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={closesOnBackdropPress ? onClose : undefined}
        style={styles.backdrop}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          isSheet ? styles.sheetContainer : styles.dialogContainer,
          {paddingTop: insets.top + MIN_TOUCH_SIZE},
        ]}>
        <Animated.View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[
            surfaceStyles.raised,
            styles.window,
            isSheet ? styles.sheet : styles.dialog,
            isSheet
              ? {paddingBottom: insets.bottom}
              : {marginBottom: insets.bottom + spacing.xl},
            isFullHeight && styles.fullHeight,
            entryStyle,
          ]}>
          <Row style={styles.titleBar}>
            <GradientFill gradient={gradients.header} />
            <View style={styles.title}>
              <OutlinedText role="heading" size={21}>
                {title}
              </OutlinedText>
            </View>
            <IconButton
              variant="plain"
              color="textOnWood"
              icon={X}
              iconSize={24}
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', inset: 0, backgroundColor: colors.backdrop},
  container: {flex: 1, alignItems: 'center', pointerEvents: 'box-none'},
  dialogContainer: {justifyContent: 'center', paddingHorizontal: spacing.lg},
  sheetContainer: {justifyContent: 'flex-end'},
  window: {flexShrink: 1, width: '100%', overflow: 'hidden'},
  dialog: {maxWidth: 380},
  sheet: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  fullHeight: {flex: 1},
  titleBar: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderBottomWidth: 3,
    borderBottomColor: colors.woodOutline,
    overflow: 'hidden',
  },
  title: {flex: 1, flexDirection: 'row'},
});
