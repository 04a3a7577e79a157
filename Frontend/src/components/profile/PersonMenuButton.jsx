import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useDialogs } from '../../context/DialogsContext.js';
import { usePersonActions } from '../../hooks/usePersonActions.js';
import { nameOf } from '../../utils/names.js';
import { IconButton } from '../common/IconButton.jsx';

/** Opens the menu of what can be done about a person. postId: the post of theirs on screen. */
export function PersonMenuButton({ user, postId, variant }) {
  const navigation = useNavigation();
  const { menu } = useDialogs();
  const { actions } = usePersonActions(user);
  const report = {
    title: postId ? 'Report this post' : 'Report',
    label: postId ? 'Report this post' : `Report ${nameOf(user)}`,
    icon: Flag,
    danger: true,
    onPress: () => navigation.navigate('Report', { userId: user.id, postId }),
  };

  return (
    <IconButton
      icon={Ellipsis}
      label={`Options for ${nameOf(user)}`}
      variant={variant}
      onPress={() => menu({ title: nameOf(user), actions: [...actions, report] })}
    />
  );
}
