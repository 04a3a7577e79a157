import { useSelector } from 'react-redux';
import { selectMe } from '../../store/slices/session.js';
import { useUnsentProfileQuery } from '../../store/slices/settings.js';

/** The member with their queued edits laid over. `avatar` is as AvatarPicker's `value`. */
export function useOwnProfile() {
  const me = useSelector(selectMe);
  const { data: unsent } = useUnsentProfileQuery();
  const { avatar, ...names } = unsent ?? {};
  const user = { ...me, ...names, ...(avatar !== undefined && { avatarUrl: null }) };
  return { user, avatar, pending: Boolean(unsent) };
}
