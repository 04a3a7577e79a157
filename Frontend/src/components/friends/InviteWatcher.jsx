import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { navigationRef } from '../../navigation/navigationRef.js';
import { followInvites } from '../../store/slices/invites.js';

const openInvite = (token) => navigationRef.navigate('Invite', { token });

/** Opens the Invite screen for a link that waited through sign-in, and for each one tapped later. */
export function InviteWatcher() {
  const dispatch = useDispatch();
  useEffect(() => dispatch(followInvites(openInvite)), [dispatch]);
  return null;
}
