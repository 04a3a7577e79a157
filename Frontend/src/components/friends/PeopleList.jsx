import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { usePeopleQuery, useRefreshPeopleMutation } from '../../store/slices/people.js';
import { selectOnline } from '../../store/slices/session.js';
import { space } from '../../utils/theme.js';
import { List } from '../common/List.jsx';
import { PullToRefresh } from '../common/PullToRefresh.jsx';
import { QueryState } from '../common/QueryState.jsx';
import { useElapsed } from './useElapsed.js';

const PATIENCE_MS = 15_000;
const OFFLINE = { kind: 'offline', message: 'This list loads when you’re back online.' };
const STALLED = { message: 'Alcove is having trouble. This list loads as soon as it can.' };

const idOf = (row) => row.id;

/** A padded list that pulls to refresh friends, requests and groups. header: elements above it. */
export function PeopleList({ header, empty, ...list }) {
  const [refresh, { isLoading }] = useRefreshPeopleMutation();
  const { data: people } = usePeopleQuery();
  return (
    <List
      keyExtractor={idOf}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        people?.settled ? empty : <NotFetched isFetching={isLoading} refetch={refresh} />
      }
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh refreshing={isLoading} onRefresh={() => refresh()} />}
      {...list}
    />
  );
}

/** Until the server has answered this phone once, an empty list does not mean that there is no one. */
function NotFetched(retry) {
  const online = useSelector(selectOnline);
  const stalled = useElapsed(PATIENCE_MS);
  return <QueryState query={{ ...retry, error: online ? stalled && STALLED : OFFLINE }} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.md, paddingBottom: space.xxl },
  header: { gap: 12, paddingVertical: space.xs },
});
