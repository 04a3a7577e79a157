import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** Holding on to a visible row would hide a new first row, or scroll a filter field away. */
const UNANCHORED = { disabled: true };

/**
 * A layout event may arrive after its row has gone, and FlashList throws when told the size of a
 * row that it no longer has.
 */
function Cell({ ref, style, onLayout, children }) {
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

/**
 * A FlashList that may shrink, and whose rows take a tap while the keyboard is open.
 * anchor: FlashList's `maintainVisibleContentPosition`, which is off unless this is given.
 */
export function List({ anchor = UNANCHORED, ...list }) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={anchor}
      keyboardShouldPersistTaps="handled"
      {...list}
    />
  );
}
