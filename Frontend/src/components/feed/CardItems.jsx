import { StyleSheet } from 'react-native';
import { colors, radius } from '../../utils/theme.js';
import { Button } from '../common/Button.jsx';
import { Tappable } from '../common/Tappable.jsx';
import { ItemPager } from '../posts/ItemPager.jsx';
import { ItemPreview } from '../posts/ItemPreview.jsx';
import { describeItem, frameRatio } from '../posts/postFacts.js';
import { TextPanel } from '../posts/TextPanel.jsx';
import { VoicePlayer } from '../posts/VoicePlayer.jsx';

const MAX_CLIPS = 2;
const MAX_LINES = 8;

/** A single item needs no pager, and its height is known without measuring anything. */
function Visuals({ postId, items, onOpen }) {
  const ratio = frameRatio(items, 3 / 2);
  const page = (item, style, content = <ItemPreview postId={postId} item={item} size="card" />) => (
    <Tappable label={describeItem(item)} onPress={onOpen} style={style}>
      {content}
    </Tappable>
  );

  if (items.length > 1) {
    return (
      <ItemPager
        key={postId}
        items={items}
        ratio={ratio}
        renderItem={(item) => page(item, StyleSheet.absoluteFill)}
      />
    );
  }
  const [item] = items;
  if (item.kind !== 'text') return page(item, [styles.alone, { aspectRatio: ratio }]);
  return page(
    item,
    styles.alone,
    <TextPanel
      text={item.text}
      bgColor={item.bgColor}
      size="card"
      maxLines={MAX_LINES}
      style={styles.words}
    />,
  );
}

/** What a card shows of its post: words and pictures to page through, and voice clips beneath. */
export function CardItems({ post, onScreen, onOpen }) {
  const visuals = post.items.filter((item) => item.kind !== 'voice');
  const clips = post.items.filter((item) => item.kind === 'voice');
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
          onPress={onOpen}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  alone: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.well },
  words: { minHeight: 130 },
});
