import {DarkTheme, type Theme} from '@react-navigation/native';
import {colors} from '~/theme';

/** Colours the native containers that show during transitions. */
export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.gold,
    background: colors.background,
    card: colors.background,
  },
};
