import { useSelector } from 'react-redux';
import { selectMe } from '../../store/slices/session.js';
import { useUnsentProfileQuery } from '../../store/slices/settings.js';

/**
 * The member with their queued edits laid over.
 * `avatar` is as AvatarPicker's `value`, and `uri` as Avatar's.
 */
export function useOwnProfile() {
  const me = useSelector(selectMe);
  const { data: unsent } = useUnsentProfileQuery();
  const { avatar, ...names } = unsent ?? {};
  const user = { ...me, ...names, ...(avatar !== undefined && { avatarUrl: null }) };
  const uri = avatar ? `data:image/jpeg;base64,${avatar}` : undefined;
  return { user, avatar, uri, pending: Boolean(unsent) };
}
