import {useState} from 'react';
import {type LayoutChangeEvent, useWindowDimensions} from 'react-native';

/** A view's width and its `onLayout`. Before layout it is the window's width less `estimatedMargin`. */
export function useMeasuredWidth(
  estimatedMargin: number,
): [number, (event: LayoutChangeEvent) => void] {
  const estimatedWidth = useWindowDimensions().width - estimatedMargin;
  const [width, setWidth] = useState(estimatedWidth);
  // A hidden screen reports a width of 0.
  return [
    width,
    ({nativeEvent}) => setWidth(nativeEvent.layout.width || width),
  ];
}
