import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Hammer from 'lucide-react-native/icons/hammer';
import Layers from 'lucide-react-native/icons/layers';
import Menu from 'lucide-react-native/icons/menu';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '~/components/ui/appText';
import {Bevel} from '~/components/ui/bevel';
import {BottomBar} from '~/components/ui/bottomBar';
import {ScalePressable} from '~/components/ui/scalePressable';
import {colors, fonts, MAX_CONTROL_FONT_SCALE, spacing} from '~/theme';
import type {TabParamList} from './paramLists';

const ICON_BY_TAB: Record<keyof TabParamList, LucideIcon> = {
  Decks: Layers,
  Builder: Hammer,
  Session: Flame,
  Stats: Trophy,
  More: Menu,
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  return (
    <BottomBar role="tablist" bottomInset={insets.bottom} style={styles.bar}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const Icon = ICON_BY_TAB[name];
        const label = t(`common.tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'textOnGold' : 'textOnWood';

        function selectTab(): void {
          // `useScrollToTop` listens for this event.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        }

        return (
          <ScalePressable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}>
            {isSelected && (
              <Bevel variant="gold" style={StyleSheet.absoluteFill} />
            )}
            <View>
              <Icon size={22} color={colors[color]} strokeWidth={2.3} />
            </View>
            <AppText
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.label}>
              {label}
            </AppText>
          </ScalePressable>
        );
      })}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: {columnGap: 0, paddingHorizontal: 6},
  tab: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    paddingBottom: 6,
  },
  label: {fontFamily: fonts.extraBold},
});
