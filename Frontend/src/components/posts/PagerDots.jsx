import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../utils/theme.js';
import { IconButton } from '../common/IconButton.jsx';

/** Shows which item is open, and turns the page for anyone who does not swipe. */
export function PagerDots({ index, count, onChange }) {
  if (count < 2) return null;
  return (
    <View style={styles.row}>
      <IconButton
        variant="ghost"
        size={32}
        icon={ChevronLeft}
        label="Previous item"
        repeatable
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <View
        accessible
        role="img"
        aria-label={`Item ${index + 1} of ${count}`}
        aria-live="polite"
        style={styles.dots}
      >
        {Array.from({ length: count }, (_, dot) => (
          <View key={dot} style={[styles.dot, dot === index && styles.current]} />
        ))}
      </View>
      <IconButton
        variant="ghost"
        size={32}
        icon={ChevronRight}
        label="Next item"
        repeatable
        disabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center' },
  dots: { flexDirection: 'row', gap: 5 },
  dot: { width: 5, height: 5, borderRadius: radius.full, backgroundColor: colors.faint },
  current: { width: 16, backgroundColor: colors.accent },
});
