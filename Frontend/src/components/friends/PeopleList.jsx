import { StyleSheet, View } from 'react-native';
import { useRefreshPeopleMutation } from '../../store/slices/people.js';
import { space } from '../../utils/theme.js';
import { List } from '../common/List.jsx';
import { PullToRefresh } from '../common/PullToRefresh.jsx';

const idOf = (row) => row.id;

/** A padded list that pulls to refresh friends, requests and groups. header: elements above it. */
export function PeopleList({ header, empty, ...list }) {
  const [refresh, { isLoading }] = useRefreshPeopleMutation();
  return (
    <List
      keyExtractor={idOf}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh refreshing={isLoading} onRefresh={() => refresh()} />}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.md, paddingBottom: space.xxl },
  header: { gap: 12, paddingVertical: space.xs },
});
