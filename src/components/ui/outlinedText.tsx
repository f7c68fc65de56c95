import {useState, type ReactElement} from 'react';
import {
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
  type Role,
} from 'react-native';
import Svg, {Text as SvgText} from 'react-native-svg';
import {colors, fonts, MAX_CONTROL_FONT_SCALE} from '~/theme';

const CAP_HEIGHT_EM = 0.7;
const LINE_HEIGHT_EM = 1.3;
const STROKE_WIDTH_EM = 0.22;

interface OutlinedTextProps {
  children: string;
  size: number;
  color?: string;
  outlineColor?: string;
  role?: Role;
}

/** One line of outlined capitals that scales down when its container is too narrow. */
export function OutlinedText({
  children,
  size,
  color = colors.title,
  outlineColor = colors.woodOutline,
  role,
}: OutlinedTextProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  const [naturalWidth, setNaturalWidth] = useState(0);
  const fontSize = size * Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  const height = Math.ceil(fontSize * LINE_HEIGHT_EM);
  const strokeWidth = fontSize * STROKE_WIDTH_EM;
  const glyphProps = {
    x: '50%',
    y: (height + fontSize * CAP_HEIGHT_EM) / 2,
    fontFamily: fonts.display,
    fontSize,
    textAnchor: 'middle',
    children: children.toUpperCase(),
  } as const;

  return (
    <View style={styles.container}>
      <View style={[styles.measurer, {height}]}>
        <Text
          role={role}
          allowFontScaling={false}
          onLayout={event => setNaturalWidth(event.nativeEvent.layout.width)}
          style={[
            styles.layoutText,
            {fontSize, paddingHorizontal: strokeWidth / 2},
          ]}>
          {children}
        </Text>
      </View>
      <View aria-hidden style={styles.drawing}>
        <Svg
          width="100%"
          height="100%"
          viewBox={
            naturalWidth > 0 ? `0 0 ${naturalWidth} ${height}` : undefined
          }>
          <SvgText
            {...glyphProps}
            fill={outlineColor}
            stroke={outlineColor}
            strokeWidth={strokeWidth}
            strokeLinejoin="round"
          />
          <SvgText {...glyphProps} fill={color} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexShrink: 1, maxWidth: '100%'},
  // With `overflow: 'scroll'`, Yoga measures the text without a width limit.
  measurer: {flexDirection: 'row', overflow: 'scroll'},
  // Transparent: it gives the drawing its size and is what screen readers read.
  layoutText: {
    flexShrink: 0,
    color: colors.transparent,
    fontFamily: fonts.display,
    textTransform: 'uppercase',
  },
  drawing: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
