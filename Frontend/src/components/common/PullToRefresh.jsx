import { RefreshControl } from 'react-native';
import { colors } from '../../utils/theme.js';

/** A list's `refreshControl`, in the app's colours. Android hands it the list itself as children. */
export function PullToRefresh(props) {
  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
      {...props}
    />
  );
}
