import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useStore } from 'react-redux';
import { QUESTIONS, closeLinksQuestion } from '../components/profile/questions.js';
import { useDialogs } from '../context/DialogsContext.js';
import { nameOf } from '../utils/names.js';
import {
  useBlockMutation,
  useMuteMutation,
  useUnblockMutation,
  useUnfriendMutation,
  useUnmuteMutation,
} from '../store/slices/people.js';
import { useCloseLinksMutation, useLazyLinkedPostCountQuery } from '../store/slices/posts.js';
import { selectMe, selectOnline } from '../store/slices/session.js';
import { useRelation } from './useRelation.js';
import { useToast } from './useToast.js';

/**
 * What the member can do about a person, as menu actions that each ask first. An action runs to
 * its end even if the screen that offered it has gone, as a post does when its author is blocked.
 */
export function usePersonActions(user) {
  const { friend, mute: muted, block: blocked } = useRelation(user?.id);
  const { confirm } = useDialogs();
  const store = useStore();
  const toast = useToast();
  const [mute] = useMuteMutation();
  const [unmute] = useUnmuteMutation();
  const [block] = useBlockMutation();
  const [unblock] = useUnblockMutation();
  const [unfriend] = useUnfriendMutation();
  const [countLinkedPosts] = useLazyLinkedPostCountQuery();
  const [closeLinks] = useCloseLinksMutation();
  const name = nameOf(user);

  function announce(result) {
    const online = selectOnline(store.getState());
    toast(online ? result : 'Saved. It takes effect when you’re back online.');
  }

  async function offerToCloseLinks() {
    const { data: count } = await countLinkedPosts();
    if (!count || !(await confirm(closeLinksQuestion(name, count)))) return;
    if (!(await closeLinks({})).error) announce('Your links are off.');
  }

  const action = (verb, icon, write, afterwards) => {
    const { result, ...question } = QUESTIONS[verb](name, { isFriend: Boolean(friend) });
    return {
      title: verb,
      label: `${verb} ${name}`,
      icon,
      danger: question.danger,
      async onPress() {
        const title = `${verb} ${name}?`;
        if (question.body && !(await confirm({ title, action: verb, ...question }))) return;
        if ((await write(user.id)).error) return;
        announce(result);
        await afterwards?.();
      },
    };
  };

  const lifting = action('Unblock', Undo2, unblock);
  const unmuting = action('Unmute', Bell, unmute);
  const actions = [
    muted ? unmuting : action('Mute', BellOff, mute),
    friend && action('Unfriend', UserRoundMinus, unfriend, offerToCloseLinks),
    blocked ? lifting : action('Block', Ban, block),
  ];
  const isSomeoneElse = user && user.id !== selectMe(store.getState())?.id;

  return {
    isFriend: Boolean(friend),
    muted: Boolean(muted),
    actions: isSomeoneElse ? actions.filter(Boolean) : [],
    unblock: lifting.onPress,
    unmute: unmuting.onPress,
  };
}
