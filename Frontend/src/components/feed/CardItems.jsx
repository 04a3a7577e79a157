import { StyleSheet } from 'react-native';
import { colors, radius } from '../../utils/theme.js';
import { Button } from '../common/Button.jsx';
import { Tappable } from '../common/Tappable.jsx';
import { ItemPager } from '../posts/ItemPager.jsx';
import { ItemPreview } from '../posts/ItemPreview.jsx';
import { describeItem, frameRatio, splitItems } from '../posts/postFacts.js';
import { TextPanel } from '../posts/TextPanel.jsx';
import { VoicePlayer } from '../posts/VoicePlayer.jsx';

const MAX_CLIPS = 2;
const MAX_LINES = 8;

function Visuals({ postId, items, onOpen }) {
  const ratio = frameRatio(items, 3 / 2);
  const opens = (item) => ({
    label: describeItem(item),
    onPress: () => onOpen(items.indexOf(item)),
  });
  const preview = (item, style) => (
    <Tappable {...opens(item)} style={style}>
      <ItemPreview postId={postId} item={item} size="card" />
    </Tappable>
  );

  if (items.length > 1) {
    const renderItem = (item) => preview(item, StyleSheet.absoluteFill);
    return <ItemPager key={postId} items={items} ratio={ratio} renderItem={renderItem} />;
  }

  // A single item needs no pager, and so is laid out without measuring anything first.
  const [item] = items;
  if (item.kind !== 'text') return preview(item, [styles.alone, { aspectRatio: ratio }]);
  return (
    <Tappable {...opens(item)} style={styles.alone}>
      <TextPanel
        text={item.text}
        bgColor={item.bgColor}
        size="card"
        maxLines={MAX_LINES}
        style={styles.words}
      />
    </Tappable>
  );
}

/** What a card shows of its post. `onOpen(page)` opens Post Detail at that page. */
export function CardItems({ post, onScreen, onOpen }) {
  const { visuals, clips } = splitItems(post.items);
  return (
    <>
      {visuals.length > 0 && <Visuals postId={post.id} items={visuals} onOpen={onOpen} />}
      {clips.slice(0, MAX_CLIPS).map((item, index) => (
        <VoicePlayer key={`${post.id}:${index}`} postId={post.id} item={item} active={onScreen} />
      ))}
      {clips.length > MAX_CLIPS && (
        <Button
          small
          variant="ghost"
          label={`Hear all ${clips.length} voice clips`}
          onPress={() => onOpen(0)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  alone: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.well },
  words: { minHeight: 130 },
});
