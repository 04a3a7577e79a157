import { useNavigation } from '@react-navigation/native';
import { anyOf } from '../components/sharing/words.js';
import { useDialogs } from '../context/DialogsContext.js';
import {
  useCloseLinksMutation,
  useDeletePostMutation,
  useMakePrivateMutation,
  useSharePostMutation,
  useUnsharePostMutation,
} from '../store/slices/posts.js';
import { leave } from '../utils/moves.js';

/** What an owner can do to a post. Each step that loses or reveals something asks first. */
export function useOwnPostActions(post, recipients) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const [deletePost] = useDeletePostMutation();
  const [makePrivate] = useMakePrivateMutation();
  const [share] = useSharePostMutation();
  const [unshare] = useUnsharePostMutation();
  const [closeLinks] = useCloseLinksMutation();
  const postId = post.id;

  async function offerToCloseLinks({ id, displayName }) {
    const links = recipients
      .filter((other) => other.extendToFriends && !other.removing && other.user.id !== id)
      .map((other) => other.user);
    if (links.length === 0) return;
    const theLinks = links.length === 1 ? 'the link' : 'the links';
    const agreed = await confirm({
      title: `${displayName} might still see it`,
      body: `A link shows this post to anyone who is a friend of ${anyOf(links)}.`,
      action: `Switch ${theLinks} off`,
      cancel: `Keep ${theLinks} on`,
    });
    if (agreed) await closeLinks({ postId });
  }

  return {
    async remove() {
      const agreed = await confirm({
        title: 'Delete this post?',
        body:
          post.state === 'private'
            ? 'It is only on this phone, so it can’t be brought back.'
            : 'It leaves this phone, the server, and everyone who can see it or saved it. It can’t be brought back.',
        action: 'Delete',
        danger: true,
      });
      if (!agreed) return;
      const { error } = await deletePost(postId);
      if (!error) leave(navigation);
    },

    async makePrivate() {
      const agreed = await confirm({
        title: 'Make it private again?',
        body: 'It leaves the server and everyone who can see it or saved it. It then lives only on this phone.',
        action: 'Make private',
      });
      if (agreed) await makePrivate(postId);
    },

    async unshare({ user, extendToFriends }) {
      const link = extendToFriends ? ' The link to their friends ends too.' : '';
      const agreed = await confirm({
        title: `Stop sharing with ${user.displayName}?`,
        body: `It leaves their phone, even if they saved it. They are not told.${link}`,
        action: 'Stop sharing',
        danger: true,
      });
      if (!agreed) return;
      const { error } = await unshare({ postId, userId: user.id });
      if (!error) await offerToCloseLinks(user);
    },

    async switchLink({ user, extendToFriends: wasOn }) {
      const agreed =
        wasOn ||
        (await confirm({
          title: 'Show it to their friends too?',
          body: `Anyone who is or becomes a friend of ${user.displayName} will see this post. It goes no further.`,
          action: 'Switch the link on',
        }));
      if (!agreed) return;
      await share({ postId, recipients: [{ userId: user.id, extendToFriends: !wasOn }] });
    },
  };
}
