import { useSelector } from 'react-redux';
import { selectOnline } from '../../store/slices/session.js';
import { useFreshSettingQuery, useStoredSettingQuery } from '../../store/slices/settings.js';

/**
 * The 'address', 'toggles' or 'devices' as a query. The phone's copy shows at once, and the server
 * is asked on opening and on reconnecting.
 */
export function useSetting(name) {
  const online = useSelector(selectOnline);
  const fresh = useFreshSettingQuery({ name, online });
  const { data } = useStoredSettingQuery(name);
  return { ...fresh, data: data ?? undefined };
}
