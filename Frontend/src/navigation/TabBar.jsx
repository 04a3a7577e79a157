import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import UserGroup from 'lucide-react-native/icons/user-group';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { TabButton } from '../components/common/TabButton.jsx';
import { Tappable } from '../components/common/Tappable.jsx';
import { colors, column, radius } from '../utils/theme.js';

const ICONS = { Feed: House, Friends: UserGroup, Chats: MessageCircle, You: UserRound };

/** Four tabs around the raised Capture button. A tab's count is its `tabBarBadge` option. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const tabs = state.routes.map(({ key, name }, index) => {
    const selected = index === state.index;
    function open() {
      // Lists listen for this to scroll back to their top.
      const press = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      if (!selected && !press.defaultPrevented) navigation.navigate(name);
    }
    return (
      <TabButton
        key={key}
        label={name}
        icon={ICONS[name]}
        count={descriptors[key].options.tabBarBadge}
        selected={selected}
        onPress={open}
      />
    );
  });

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label="Main" style={styles.tabs}>
        {tabs.slice(0, 2)}
        <View style={styles.gap} />
        {tabs.slice(2)}
      </View>
      <Tappable label="Capture" onPress={() => navigation.navigate('Capture')} style={styles.halo}>
        <View style={styles.capture}>
          <Plus size={26} color={colors.onAccent} />
        </View>
      </Tappable>
    </View>
  );
}

const round = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full };

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
  tabs: { ...column, flexDirection: 'row' },
  gap: { flex: 1 },
  halo: {
    ...round,
    position: 'absolute',
    top: -24,
    alignSelf: 'center',
    width: 68,
    height: 68,
    backgroundColor: colors.accentLine,
  },
  capture: {
    ...round,
    width: 56,
    height: 56,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 14px ${colors.accentLine}`,
  },
});
