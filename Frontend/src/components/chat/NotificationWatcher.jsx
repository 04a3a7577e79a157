import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';
import { navigationRef } from '../../navigation/navigationRef.js';
import { followNotifications } from '../../store/slices/notifications.js';

function show(name, params) {
  const current = navigationRef.getCurrentRoute();
  if (current.name === name && shallowEqual(current.params, params)) return;
  navigationRef.dispatch(StackActions.push(name, params));
}

const REQUESTS = { screen: 'Friends', params: { tab: 'requests' } };
const showPost = ({ postId }) => show('PostDetail', { postId });

const OPENERS = {
  request: () => navigationRef.dispatch(StackActions.popTo('Tabs', { ...REQUESTS })),
  accept: ({ actor }) => show('Profile', { userId: actor.id }),
  message: ({ actor }) => show('Chat', { userId: actor.id }),
  share: showPost,
  screenshot: showPost,
};

// A newer server may send a kind that this version does not know.
const openSubject = (notification) => OPENERS[notification.kind]?.(notification);

/** Registers with the PushGateway, and opens the subject of each notification that is tapped. */
export function NotificationWatcher() {
  const dispatch = useDispatch();
  useEffect(() => dispatch(followNotifications(openSubject)), [dispatch]);
  return null;
}
