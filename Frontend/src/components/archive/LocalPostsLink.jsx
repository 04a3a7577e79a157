import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDevices } from '../../context/DevicesContext.js';
import { useToast } from '../../hooks/useToast.js';
import { useLazyLocalAccountsQuery } from '../../store/slices/archive.js';
import { Button } from '../common/Button.jsx';

/** The way, past the phone's passcode, to what signed-out accounts left here. Absent if none did. */
export function LocalPostsLink() {
  const navigation = useNavigation();
  const { system } = useDevices();
  const toast = useToast();
  const [list, { data: accounts }] = useLazyLocalAccountsQuery();
  useFocusEffect(useCallback(() => void list(), [list]));
  if (!accounts?.length) return null;

  const open = () =>
    system.confirmOwner('Unlock the posts on this phone').then(
      (isOwner) => isOwner && navigation.navigate('LocalPosts'),
      () => toast('This phone’s passcode could not be checked. Please try again.', 'danger'),
    );

  return <Button small variant="ghost" label="Can’t sign in? Get your posts" onPress={open} />;
}
