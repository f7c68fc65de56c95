import {useLayoutEffect, useRef, type ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

/**
 * FlashList's cell. FlashList throws when a layout event names an index that a shrunken list no
 * longer has, so a late event goes to the cell's current handler, or nowhere once it is unmounted.
 */
export function ListCell({onLayout, ...viewProps}: ViewProps): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />
  );
}
