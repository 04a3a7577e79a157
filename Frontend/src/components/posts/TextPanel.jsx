import { useState } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { isRightToLeft } from '../../utils/direction.js';
import { column, fonts, space, textColors } from '../../utils/theme.js';
import { ColorWash } from '../capture/ColorWash.jsx';

/** Font sizes for a line or two, a paragraph, and a page. */
const SIZES = {
  tile: { steps: [17, 15, 13], padding: 12 },
  card: { steps: [22, 19, 17], padding: space.lg },
  page: { steps: [28, 22, 18], padding: space.lg },
};
const LINE_HEIGHT = [1.3, 1.35, 1.5];
const MAX_GROWTH = [1.3, 1.6, 2];

function lengthStep(text) {
  if (text.length <= 90) return 0;
  return text.length <= 280 ? 1 : 2;
}

const knownColor = (name) => (textColors[name] ? name : 'slate');

/** Words that are large already follow the system's font size less, so that none is broken. */
export const wordsGrowth = (text) => MAX_GROWTH[lengthStep(text)];

/** A few words are large and centred. A page of them is smaller, and lies the way it reads. */
export function wordsStyle(text, bgColor, size = 'page') {
  const step = lengthStep(text);
  const fontSize = SIZES[size].steps[step];
  const side = isRightToLeft(text) ? 'right' : 'left';
  return {
    fontFamily: fonts.serif,
    fontVariant: ['lining-nums'],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT[step]),
    color: textColors[knownColor(bgColor)].ink,
    textAlign: step < 2 ? 'center' : side,
  };
}

/**
 * Words on their colour. `overflow` says what a long text does: the panel can `grow` to hold it
 * (up to `maxLines`), or fill its parent and either `clip` the text or `scroll` it.
 */
export function TextPanel({ text, bgColor, size = 'page', overflow = 'grow', maxLines, style }) {
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  const { padding } = SIZES[size];
  const look = wordsStyle(text, bgColor, size);
  const lineHeight = look.lineHeight * Math.min(fontScale, wordsGrowth(text));
  const linesThatFit = Math.max(1, Math.floor((height - 2 * padding) / lineHeight));

  const words = (
    <Text
      numberOfLines={overflow === 'clip' && height ? linesThatFit : maxLines}
      maxFontSizeMultiplier={wordsGrowth(text)}
      style={[look, column]}
    >
      {text}
    </Text>
  );

  return (
    <View style={[overflow === 'grow' ? styles.growing : StyleSheet.absoluteFill, style]}>
      <ColorWash name={knownColor(bgColor)} />
      {overflow === 'scroll' ? (
        <ScrollView
          scrollEnabled={contentHeight > height + 1}
          nestedScrollEnabled
          persistentScrollbar
          tabIndex={0}
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_, measured) => setContentHeight(measured)}
          contentContainerStyle={[styles.content, { padding }]}
        >
          {words}
        </ScrollView>
      ) : (
        <View
          style={[styles.content, overflow === 'clip' && styles.clipped, { padding }]}
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        >
          {words}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
  clipped: { flex: 1, overflow: 'hidden' },
});
