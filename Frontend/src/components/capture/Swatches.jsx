import { TEXT_COLORS } from '@alcove/common/names.js';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../utils/theme.js';
import { Tappable } from '../common/Tappable.jsx';
import { ColorWash } from './ColorWash.jsx';

export function Swatches({ chosen, onChoose }) {
  return (
    <View role="radiogroup" aria-label="Background colour" style={styles.grid}>
      {TEXT_COLORS.map((name) => (
        <Tappable
          key={name}
          role="radio"
          label={name[0].toUpperCase() + name.slice(1)}
          aria-checked={name === chosen}
          onPress={() => onChoose(name)}
          style={styles.cell}
        >
          <View style={[styles.ring, name === chosen && styles.chosen]}>
            <ColorWash name={name} style={styles.dot} />
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.66%', height: 49, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderRadius: radius.full, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: colors.text },
  dot: { width: 38, height: 38, borderRadius: 19 },
});
