import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';
import { grouped } from '@alcove/common/numbers.js';
import { space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Button } from '../common/Button.jsx';
import { Card } from '../common/Card.jsx';
import { EmptyState } from '../common/EmptyState.jsx';
import { List } from '../common/List.jsx';
import { Notice } from '../common/Notice.jsx';
import { OfflineBanner } from '../common/OfflineBanner.jsx';
import { QueryState } from '../common/QueryState.jsx';
import { Spinner } from '../common/Spinner.jsx';
import { useWall } from './useWall.js';
import { WallRow } from './WallRow.jsx';
import { ALL_PLACES } from './words.js';

const SCREENS_AHEAD = 4;
const keyOf = ({ number }) => String(number);

function Count({ total }) {
  return (
    <Card tone="founder" style={styles.count}>
      <AppText role="heading" variant="title">
        <AppText variant="title" tone="founder">
          {grouped(total)}
        </AppText>
        {` of ${ALL_PLACES}`}
      </AppText>
      <AppText tone="quiet">
        The first people to back a social app with no ads and no algorithm.
      </AppText>
    </Card>
  );
}

function NextPage({ error, onRetry }) {
  if (!error) return <Spinner label="Loading more founders" />;
  return (
    <Notice tone="caution" icon={CircleAlert} text={error.message} style={styles.notice}>
      <Button small variant="secondary" label="Try again" onPress={onRetry} />
    </Notice>
  );
}

/** The founders past number `after`, in order. */
export function Wall({ after, myNumber }) {
  const { founders, total, next, error, isLoading, wantMore, retry } = useWall(after);
  return (
    <QueryState query={{ data: total, error, isFetching: isLoading, refetch: retry }}>
      <List
        tabIndex={0}
        data={founders}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <WallRow
            founder={item}
            isMine={item.number === myNumber}
            isFirst={index === 0}
            isLast={index === founders.length - 1}
          />
        )}
        onEndReached={wantMore}
        onEndReachedThreshold={SCREENS_AHEAD}
        ListHeaderComponent={
          <>
            <OfflineBanner
              text="You’re offline. The Wall may be out of date."
              style={styles.notice}
            />
            <Count total={total} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Star}
            title="No founders yet"
            body="The first to subscribe will be #1."
          />
        }
        ListFooterComponent={next === null ? null : <NextPage error={error} onRetry={retry} />}
        contentContainerStyle={styles.content}
      />
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingBottom: space.xl },
  count: { gap: space.sm, marginVertical: space.md },
  notice: { marginTop: space.md },
});
