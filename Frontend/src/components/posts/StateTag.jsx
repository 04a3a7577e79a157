import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import UserGroup from 'lucide-react-native/icons/user-group';
import { Tag } from '../common/Tag.jsx';

export const STATE_TAGS = {
  private: { label: 'Private', icon: Lock },
  uploading: { label: 'Sending…', icon: Clock, tone: 'caution' },
  failed: { label: 'Not sent', icon: CircleAlert, tone: 'danger' },
  shared: { label: 'Shared', icon: UserGroup, tone: 'accent' },
  withdrawing: { label: 'Making private…', icon: Clock, tone: 'caution' },
  deleting: { label: 'Deleting…', icon: Clock, tone: 'caution' },
};

/** Where one's own post stands. A received post has no tag. */
export function StateTag({ post, ...tag }) {
  return post.mine ? <Tag {...STATE_TAGS[post.state]} {...tag} /> : null;
}
