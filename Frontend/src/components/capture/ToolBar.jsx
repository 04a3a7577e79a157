import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column } from '../../utils/theme.js';
import { TabButton } from '../common/TabButton.jsx';
import { TOOLS } from './tools.js';

export function ToolBar({ current, onChoose }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" aria-label="Tools" style={styles.tools}>
        {Object.entries(TOOLS).map(([kind, { label, icon }]) => (
          <TabButton
            key={kind}
            label={label}
            icon={icon}
            selected={kind === current}
            onPress={() => onChoose(kind)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
  tools: { ...column, flexDirection: 'row' },
});
