import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * The `CellRendererComponent` for a FlashList that can shrink. A layout event may arrive after its
 * row has gone, and FlashList throws when told the size of a row that it no longer has.
 */
export function ListCell({ ref, style, onLayout, children }) {
  const report = useRef(null);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = null;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => report.current?.(event)}>
      {children}
    </View>
  );
}
