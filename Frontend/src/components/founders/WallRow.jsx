import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { grouped } from '@alcove/common/numbers.js';
import { colors, space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Avatar } from '../common/Avatar.jsx';
import { cardSlice } from '../common/cardSlice.js';
import { Tag } from '../common/Tag.jsx';

const DIGIT_WIDTH = 11;

/** A slice of the Wall's card. It opens nothing: the Wall is no way to find people. */
export const WallRow = memo(function WallRow({ founder, isMine, isFirst, isLast }) {
  const number = `#${grouped(founder.number)}`;
  const { displayName } = founder;
  return (
    <View style={cardSlice(isFirst, isLast)}>
      <View
        accessible
        role="group"
        aria-label={[number, displayName, isMine && 'you'].filter(Boolean).join(', ')}
        style={styles.row}
      >
        <AppText
          variant="strong"
          tone="founder"
          maxFontSizeMultiplier={1.3}
          style={{ minWidth: Math.max(3, number.length) * DIGIT_WIDTH }}
        >
          {number}
        </AppText>
        {displayName ? (
          <>
            <Avatar user={{ ...founder, isFounder: true }} />
            <View style={styles.name}>
              <AppText
                variant="strong"
                align="left"
                numberOfLines={2}
                maxFontSizeMultiplier={1.6}
                style={styles.words}
              >
                {displayName}
              </AppText>
              {isMine ? <Tag label="You" tone="founder" /> : null}
            </View>
          </>
        ) : (
          <View style={styles.rule} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingVertical: space.xs,
  },
  words: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
});
