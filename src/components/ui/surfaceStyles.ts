import {StyleSheet} from 'react-native';
import {colors, radii} from '~/theme';

export const surfaceStyles = StyleSheet.create({
  /** The outlined, raised surface of panels, banners, dialogs and toasts. */
  raised: {
    backgroundColor: colors.panel,
    borderColor: colors.outline,
    borderWidth: 2,
    borderBottomWidth: 5,
    borderRadius: radii.panel,
  },
  highlight: {boxShadow: `inset 0 2px 0 ${colors.panelHighlight}`},
});
