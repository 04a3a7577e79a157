import BellOff from 'lucide-react-native/icons/bell-off';
import { RestrictedPeople } from '../../components/settings/RestrictedPeople.jsx';
import { useMutedQuery } from '../../store/slices/people.js';

export function MutedScreen() {
  return (
    <RestrictedPeople
      title="Muted people"
      query={useMutedQuery()}
      explanation="Muting someone keeps their posts out of your feed and silences their notifications. They are not told."
      empty={{ icon: BellOff, title: 'No one is muted' }}
      undo={{ label: 'Unmute', action: 'unmute' }}
    />
  );
}
