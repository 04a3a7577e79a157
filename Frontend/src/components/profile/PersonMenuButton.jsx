import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useDialogs } from '../../context/DialogsContext.js';
import { usePersonActions } from '../../hooks/usePersonActions.js';
import { nameOf } from '../../utils/names.js';
import { IconButton } from '../common/IconButton.jsx';

/** Opens the menu of what can be done about a person. */
export function PersonMenuButton({ user, variant }) {
  const { menu } = useDialogs();
  const { actions } = usePersonActions(user);
  return (
    <IconButton
      icon={Ellipsis}
      label={`Options for ${nameOf(user)}`}
      variant={variant}
      onPress={() => menu({ title: nameOf(user), actions })}
    />
  );
}
