import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme.js';
import { Chip } from './Chip.jsx';

/** A row of pills of which one is chosen. tabs: [{key, label, count?}]. value: a key. onChange(key). */
export function ChipTabs({ tabs, value, onChange, style }) {
  return (
    <View role="tablist" style={[styles.row, style]}>
      {tabs.map(({ key, label, count }) => (
        <Chip
          key={key}
          role="tab"
          label={count ? `${label} · ${count}` : label}
          selected={key === value}
          aria-selected={key === value}
          onPress={() => onChange(key)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
