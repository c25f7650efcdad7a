import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A CellRendererComponent for a FlashList whose data can shrink quickly.
 * FlashList throws on a late layout event for an index that no longer exists,
 * so the event goes to the cell's current handler, or nowhere after an unmount.
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={event => onLayoutRef.current?.(event)} />;
}
