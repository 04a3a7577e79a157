import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { EmptyState } from './EmptyState.jsx';
import { Spinner } from './Spinner.jsx';

/**
 * Shows a spinner, or the error with Try again, until a query has data.
 * query: a query hook's result. children: elements, or a function of the data.
 */
export function QueryState({ query, children }) {
  const { data, error, isFetching, refetch } = query;
  if (data !== undefined) return typeof children === 'function' ? children(data) : children;
  if (!error || isFetching) return <Spinner />;
  const offline = error.kind === 'offline';
  return (
    <EmptyState
      icon={offline ? WifiOff : CircleAlert}
      title={offline ? 'No connection' : 'That did not load'}
      body={error.message}
      action={{ label: 'Try again', variant: 'secondary', onPress: () => refetch() }}
    />
  );
}
