import { LIMITS } from '@alcove/common/limits.js';
import { readPostText, textLength } from '@alcove/common/text.js';
import { useRef, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, Text, TextInput, View } from 'react-native';
import { grouped } from '@alcove/common/numbers.js';
import { useSetDraftTextMutation } from '../../store/slices/drafts.js';
import { fonts, space } from '../../utils/theme.js';
import { Chip } from '../common/Chip.jsx';
import { Tag } from '../common/Tag.jsx';
import { useAnnouncement } from '../common/useAnnouncement.js';
import { wordsGrowth, wordsStyle } from '../posts/TextPanel.jsx';
import { ColorWash } from './ColorWash.jsx';
import { Stage } from './Stage.jsx';
import { Swatches } from './Swatches.jsx';

const PROMPT = 'Write something…';

/** Writes new text under `id`, or edits `item`. While `typing`, the colours give way to the keyboard. */
export function TextTool({ id, item, typing, locked }) {
  const [store] = useSetDraftTextMutation();
  const [{ text, bgColor }, setWritten] = useState(item ?? { text: '', bgColor: 'plum' });
  const field = useRef(null);

  function change(changes) {
    const next = { id, text, bgColor, ...changes };
    setWritten(next);
    store(next);
  }

  const length = textLength(text);
  const isOver = length > LIMITS.postText;
  useAnnouncement(isOver && `Over the limit of ${grouped(LIMITS.postText)} characters.`);
  const look = wordsStyle(text, bgColor);
  const growth = wordsGrowth(text);
  const words = [look, !text && styles.prompt];

  return (
    <Stage
      controls={
        !typing && <Swatches chosen={bgColor} onChoose={(name) => change({ bgColor: name })} />
      }
    >
      <ColorWash name={bgColor} />
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => field.current.focus()}
        style={styles.page}
      >
        <View style={styles.lines}>
          {/* An unseen copy gives the field its height, so that the words sit in the middle. */}
          <Text aria-hidden maxFontSizeMultiplier={growth} style={[words, styles.unseen]}>
            {`${text || PROMPT}\u200B`}
          </Text>
          <TextInput
            ref={field}
            aria-label="Your text"
            aria-invalid={isOver}
            accessibilityHint={isOver ? readPostText(text).error : undefined}
            multiline
            maxFontSizeMultiplier={growth}
            readOnly={locked}
            value={text}
            onChangeText={(typed) => change({ text: typed })}
            placeholder={PROMPT}
            placeholderTextColor={`${look.color}DD`}
            selectionColor={`${look.color}88`}
            cursorColor={look.color}
            keyboardAppearance="dark"
            style={[words, styles.field]}
          />
        </View>
      </Pressable>
      <View style={styles.foot}>
        {length ? (
          <Tag
            overlay
            style={styles.count}
            tone={isOver ? 'danger' : 'quiet'}
            label={`${grouped(length)} / ${grouped(LIMITS.postText)}${isOver ? ' · too long' : ''}`}
          />
        ) : null}
        {typing ? <Chip solid label="Done" onPress={Keyboard.dismiss} /> : null}
      </View>
    </Stage>
  );
}

const styles = StyleSheet.create({
  page: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: 40,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { flexShrink: 1, overflow: 'hidden' },
  prompt: { fontFamily: fonts.serifItalic },
  unseen: { opacity: 0, paddingBottom: space.xs },
  // The caret shows the focus, in place of the platform's ring.
  field: {
    ...StyleSheet.absoluteFill,
    padding: 0,
    paddingTop: 0,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  foot: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  count: { flexShrink: 1 },
});
