import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '~/theme';
import {Background} from './background';
import {BottomBar} from './bottomBar';
import {ScreenHeader} from './screenHeader';
import {usePullToRefresh} from './usePullToRefresh';

interface ScreenProps {
  /** Without a title there is no header. */
  title?: string;
  /** In the text font, so it can hold a user-supplied name. */
  subtitle?: string;
  headerRight?: ReactNode;
  /** Buttons, laid out in one row of the bottom bar. */
  actionBar?: ReactNode;
  /** Pass false for a `ScreenList` or a fixed layout; the body then has no padding. */
  isScrollable?: boolean;
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?(): Promise<unknown>;
  children?: ReactNode;
}

/** The frame of every screen: header, safe areas, keyboard avoidance and action bar. */
export function Screen({
  title,
  subtitle,
  headerRight,
  actionBar,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const bodyInset = actionBar ? 0 : bottomInset;

  return (
    <Background>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, title === undefined && {paddingTop: insets.top}]}>
        {title !== undefined && (
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            trailing={headerRight}
            onBack={isTab ? undefined : navigation.goBack}
          />
        )}
        {isScrollable ? (
          <ScrollView
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              {paddingBottom: bodyInset + spacing.lg},
            ]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, {paddingBottom: bodyInset}]}>
            {children}
          </View>
        )}
        {actionBar ? (
          <BottomBar bottomInset={bottomInset}>{actionBar}</BottomBar>
        ) : null}
      </KeyboardAvoidingView>
    </Background>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flexGrow: 1, padding: spacing.md, gap: spacing.md},
});
