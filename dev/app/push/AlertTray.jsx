import Bell from 'lucide-react-native/icons/bell';
import Image from 'lucide-react-native/icons/image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scan from 'lucide-react-native/icons/scan';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import X from 'lucide-react-native/icons/x';
import { useState, useSyncExternalStore } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../Frontend/src/components/common/AppText.jsx';
import { Card } from '../../../Frontend/src/components/common/Card.jsx';
import { IconButton } from '../../../Frontend/src/components/common/IconButton.jsx';
import { ListRow } from '../../../Frontend/src/components/common/ListRow.jsx';
import { nameOf } from '../../../Frontend/src/utils/names.js';
import { colors, column, radius, space } from '../../../Frontend/src/utils/theme.js';
import { shortAgo } from '../../../Frontend/src/utils/time.js';

const KINDS = {
  request: { icon: UserRoundPlus, deed: 'sent you a friend request' },
  accept: { icon: UserRoundCheck, deed: 'accepted your request' },
  share: { icon: Image, deed: 'shared a post with you' },
  message: { icon: MessageCircle, deed: 'sent you a message' },
  screenshot: { icon: Scan, deed: 'took a screenshot of your post' },
};

/**
 * Stands in for the phone's notification shade. Closed, it is a tab in the screen's right margin,
 * where the app has no control. The tab is coral while something in it is new.
 */
export function AlertTray({ tray }) {
  const entries = useSyncExternalStore(tray.subscribe, tray.entries);
  const [isOpen, setOpen] = useState(false);
  const newCount = entries.filter(({ isNew }) => isNew).length;

  function close() {
    setOpen(false);
    tray.markSeen();
  }

  if (!isOpen) {
    return entries.length ? (
      <Pressable
        role="button"
        aria-label={`Alert tray, ${newCount} unseen`}
        onPress={() => setOpen(true)}
        style={[styles.tab, newCount > 0 && styles.lit]}
      >
        <Bell size={10} strokeWidth={3} color={newCount ? colors.onAccent : colors.quiet} />
      </Pressable>
    ) : null;
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Card role="dialog" aria-modal aria-label="Alert tray" style={styles.panel}>
        <View style={styles.top}>
          <AppText role="heading" variant="subtitle">
            Notifications
          </AppText>
          <IconButton icon={X} label="Close" onPress={close} />
        </View>
        <ScrollView>
          {entries.length ? null : <AppText tone="quiet">Nothing here.</AppText>}
          {entries.map((entry) => (
            <ListRow
              key={entry.id}
              icon={KINDS[entry.kind].icon}
              title={`${nameOf(entry.actor)} ${KINDS[entry.kind].deed}`}
              detail={`${entry.isNew ? 'New · ' : ''}${shortAgo(entry.at)}`}
              detailTone={entry.isNew ? 'accent' : 'quiet'}
              chevron
              onPress={() => {
                close();
                tray.tap(entry);
              }}
            />
          ))}
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '22%',
    right: 0,
    width: 14,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.sm,
    borderBottomLeftRadius: radius.sm,
    backgroundColor: colors.raised,
  },
  lit: { backgroundColor: colors.accent },
  scrim: { justifyContent: 'center', padding: space.md, backgroundColor: colors.scrim },
  panel: { ...column, maxHeight: '75%', gap: space.sm },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
