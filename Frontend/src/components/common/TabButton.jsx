import { StyleSheet, View } from 'react-native';
import { space, tones } from '../../utils/theme.js';
import { AppText } from './AppText.jsx';
import { CountBadge } from './CountBadge.jsx';
import { Tappable } from './Tappable.jsx';

/** An icon over its name, in a bar at the foot of a screen. label, icon, selected, count, onPress. */
export function TabButton({ label, icon: Icon, selected, count, ...rest }) {
  const tone = selected ? 'accent' : 'quiet';
  return (
    <Tappable
      role="tab"
      label={count ? `${label}, ${count} new` : label}
      aria-selected={selected}
      style={styles.tab}
      {...rest}
    >
      <View style={styles.icon}>
        <Icon size={22} color={tones[tone].ink} />
        <CountBadge count={count} style={styles.count} />
      </View>
      <AppText variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: space.xs, paddingTop: 12, paddingBottom: space.sm },
  icon: { alignSelf: 'stretch', alignItems: 'center' },
  count: { position: 'absolute', top: -6, left: '50%', marginLeft: space.xs },
});
