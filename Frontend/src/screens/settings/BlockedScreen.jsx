import Ban from 'lucide-react-native/icons/ban';
import { RestrictedPeople } from '../../components/settings/RestrictedPeople.jsx';
import { useBlockedQuery } from '../../store/slices/people.js';

export function BlockedScreen() {
  return (
    <RestrictedPeople
      title="Blocked people"
      query={useBlockedQuery()}
      explanation="Someone you block can’t find you, write to you or see your posts. They are not told."
      empty={{ icon: Ban, title: 'No one is blocked' }}
      undo={{ label: 'Unblock', action: 'unblock' }}
    />
  );
}
