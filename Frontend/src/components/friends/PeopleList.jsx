import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useRefreshPeopleMutation } from '../../store/slices/people.js';
import { space } from '../../utils/theme.js';
import { ListCell } from '../common/ListCell.jsx';
import { PullToRefresh } from '../common/PullToRefresh.jsx';

const idOf = (row) => row.id;
/** Filtering replaces the rows; holding on to a visible one would scroll the filter away. */
const UNANCHORED = { disabled: true };

/** A padded list that pulls to refresh friends, requests and groups. header: elements above it. */
export function PeopleList({ header, empty, ...list }) {
  const [refresh, { isLoading }] = useRefreshPeopleMutation();
  return (
    <FlashList
      keyExtractor={idOf}
      CellRendererComponent={ListCell}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh refreshing={isLoading} onRefresh={() => refresh()} />}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.md, paddingBottom: space.xxl },
  header: { gap: 12, paddingVertical: space.xs },
});
