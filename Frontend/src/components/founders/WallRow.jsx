import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Avatar } from '../common/Avatar.jsx';
import { Tag } from '../common/Tag.jsx';
import { grouped } from './words.js';

const DIGIT_WIDTH = 11;

/** A slice of the Wall's card. It opens nothing: the Wall is no way to find people. */
export const WallRow = memo(function WallRow({ founder, isMine, isFirst, isLast }) {
  const number = `#${grouped(founder.number)}`;
  const { displayName } = founder;
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      <View
        accessible
        role="group"
        aria-label={[number, displayName, isMine && 'you'].filter(Boolean).join(', ')}
        style={styles.row}
      >
        <AppText
          variant="strong"
          tone="founder"
          style={{ minWidth: Math.max(3, number.length) * DIGIT_WIDTH }}
        >
          {number}
        </AppText>
        {displayName ? (
          <>
            <Avatar user={{ ...founder, isFounder: true }} />
            <AppText variant="strong" align="left" numberOfLines={1} style={styles.name}>
              {displayName}
            </AppText>
          </>
        ) : (
          <View style={styles.rule} />
        )}
        {isMine ? <Tag label="You" tone="founder" /> : null}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  slice: {
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: {
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  last: {
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.hairline },
});
