import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, space } from '../../utils/theme.js';
import { DraftThumb, Thumb, THUMB_SIZE } from './DraftThumb.jsx';

/** The draft's items in order. It follows the one in focus, or else the newest. */
export function DraftStrip({ items, focus, isFull }) {
  const strip = useRef(null);
  const still = useReducedMotion();
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const followed = focus.item ? items.indexOf(focus.item) : items.length - 1;

  useEffect(() => {
    const centred = (followed + 0.5) * THUMB_SIZE - width / 2;
    const x = Math.max(0, Math.min(centred, contentWidth - width));
    strip.current.scrollTo({ x, animated: !still });
  }, [followed, width, contentWidth, still]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={(measured) => setContentWidth(measured)}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {items.map((item, index) => (
        <DraftThumb
          key={item.id}
          item={item}
          number={index + 1}
          selected={item === focus.item}
          onPress={() => focus.showItem(item)}
        />
      ))}
      {focus.item && !isFull ? (
        <Thumb
          label="Add another"
          onPress={() => focus.showTool(focus.kind)}
          faceStyle={styles.add}
        >
          <Plus size={22} color={colors.quiet} />
        </Thumb>
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.md },
  row: { paddingHorizontal: space.md - space.xs },
  add: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.faint },
});
