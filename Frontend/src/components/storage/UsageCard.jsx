import { StyleSheet, View } from 'react-native';
import { counted, grouped } from '@alcove/common/numbers.js';
import { byteSize } from '../../utils/bytes.js';
import { colors, radius, space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { ListRow } from '../common/ListRow.jsx';

function describeOwn({ posts, privatePosts }) {
  if (!posts) return 'None on this phone';
  const all = counted(posts, 'post');
  return privatePosts ? `${all}, ${grouped(privatePosts)} private` : all;
}

/** How much of the phone Alcove takes, and for what. */
export function UsageCard({ usage: { own, cache, freeBytes } }) {
  const kinds = [
    { title: 'Your posts', detail: describeOwn(own), bytes: own.bytes, color: colors.accent },
    {
      title: 'Cache',
      detail: `Up to ${byteSize(cache.limit)}`,
      bytes: cache.bytes,
      color: colors.quiet,
    },
  ];
  const total = own.bytes + cache.bytes;

  return (
    <Card style={styles.card}>
      <AppText variant="display">{byteSize(total)}</AppText>
      <AppText variant="small" tone="quiet">
        {`of photos, videos and voice. This phone has ${byteSize(freeBytes)} free.`}
      </AppText>
      <View aria-hidden style={styles.bar}>
        {kinds
          .filter(({ bytes }) => bytes > 0)
          .map(({ title, bytes, color }) => (
            <View
              key={title}
              style={[styles.share, { flex: (100 * bytes) / total, backgroundColor: color }]}
            />
          ))}
      </View>
      {kinds.map(({ title, detail, bytes, color }) => (
        <View
          key={title}
          accessible
          role="group"
          aria-label={`${title}, ${byteSize(bytes)}. ${detail}`}
        >
          <ListRow
            title={title}
            detail={detail}
            value={byteSize(bytes)}
            left={<View style={[styles.dot, { backgroundColor: color }]} />}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.sm },
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    marginTop: space.md,
    marginBottom: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.raised,
  },
  share: { minWidth: space.xs },
  dot: { width: 10, height: 10, borderRadius: radius.full },
});
