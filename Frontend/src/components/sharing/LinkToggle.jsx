import Link from 'lucide-react-native/icons/link';
import { colors } from '../../utils/theme.js';
import { IconButton } from '../common/IconButton.jsx';

export const LINKED_DETAIL = { detail: 'and all their friends', detailTone: 'accent' };

/** The switch that extends a post one hop, to the friends of one recipient. */
export function LinkToggle({ user, linked, onPress }) {
  return (
    <IconButton
      role="switch"
      aria-checked={linked}
      label={`Include friends of ${user.displayName}`}
      icon={Link}
      variant={linked ? 'accent' : 'secondary'}
      color={linked ? colors.accent : colors.quiet}
      onPress={onPress}
    />
  );
}
