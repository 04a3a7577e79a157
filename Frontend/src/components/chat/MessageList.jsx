import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow.js';
import { colors, space } from '../../utils/theme.js';
import { IconButton } from '../common/IconButton.jsx';
import { List } from '../common/List.jsx';
import { Bubble } from './Bubble.jsx';
import { useFollowEnd } from './useFollowEnd.js';
import { useMessageMenu } from './useMessageMenu.js';
import { dayLabel, dayOpeners } from './words.js';

const FROM_THE_BOTTOM = { startRenderingFromBottom: true };

const idOf = ({ id }) => id;

/** A chat's messages, newest at the bottom. name: of the other person. header: over the oldest. */
export function MessageList({ messages, hasEarlier, name, header, onStartReached }) {
  const { listProps, isFarUp, goToEnd } = useFollowEnd();
  const now = useNow();
  const openMenu = useMessageMenu();
  const openers = useMemo(() => dayOpeners(messages), [messages]);

  const last = messages.at(-1);
  const justWrittenId = last.state === 'sending' ? last.id : null;
  useEffect(() => {
    if (justWrittenId) goToEnd();
  }, [goToEnd, justWrittenId]);

  function renderItem({ item, index }) {
    // The oldest message shown may only continue its day.
    const opensDay = openers.has(item.id) && (index > 0 || !hasEarlier);
    const day = opensDay ? dayLabel(item.at, now) : null;
    return <Bubble message={item} day={day} name={name} onMenu={openMenu} />;
  }

  return (
    <View style={styles.fill}>
      <List
        {...listProps}
        data={messages}
        keyExtractor={idOf}
        renderItem={renderItem}
        ListHeaderComponent={header}
        anchor={FROM_THE_BOTTOM}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
        contentContainerStyle={styles.content}
      />
      {isFarUp ? (
        <IconButton
          icon={ArrowDown}
          label="Go to the newest message"
          onPress={goToEnd}
          style={styles.toNewest}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingTop: space.sm },
  toNewest: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});
