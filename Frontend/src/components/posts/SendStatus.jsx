import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  useMakePrivateMutation,
  useRetryShareMutation,
  useUploadProgressQuery,
} from '../../store/slices/posts.js';
import { selectOnline } from '../../store/slices/session.js';
import { colors, radius, space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Chip } from '../common/Chip.jsx';
import { Notice } from '../common/Notice.jsx';

function Cancel({ postId }) {
  const [makePrivate] = useMakePrivateMutation();
  return <Chip label="Cancel" aria-label="Cancel sharing" onPress={() => makePrivate(postId)} />;
}

function Uploading({ post }) {
  const online = useSelector(selectOnline);
  const { currentData: progress } = useUploadProgressQuery(post.id);
  const percent = Math.floor((progress ?? 0) * 100);
  const sending = typeof progress === 'number' ? `${percent}% sent` : 'Waiting its turn';
  return (
    <View style={styles.row}>
      <View style={styles.meter}>
        <AppText variant="small" tone="quiet">
          {online ? sending : 'It will go when you’re back online.'}
        </AppText>
        <View
          accessible
          role="progressbar"
          aria-label="Upload"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.rail}
        >
          <View style={[styles.sent, { width: `${percent}%` }]} />
        </View>
      </View>
      <Cancel postId={post.id} />
    </View>
  );
}

function Failed({ post }) {
  const [retry] = useRetryShareMutation();
  return (
    <Notice tone="danger" icon={CircleAlert} text={post.error}>
      <View style={styles.choices}>
        <Chip solid label="Retry" onPress={() => retry(post.id)} />
        <Cancel postId={post.id} />
      </View>
    </Notice>
  );
}

function Leaving() {
  if (useSelector(selectOnline)) return null;
  return (
    <AppText variant="small" tone="quiet">
      Anyone who has it can see it until you’re back online.
    </AppText>
  );
}

const VIEWS = { uploading: Uploading, failed: Failed, withdrawing: Leaving, deleting: Leaving };

/** What is happening between a post and the server, if anything, and how to stop or retry it. */
export function SendStatus({ post }) {
  const Status = VIEWS[post.state];
  return Status ? <Status post={post} /> : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  meter: { flex: 1, gap: space.sm },
  rail: { height: 4, overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.line },
  sent: { height: 4, backgroundColor: colors.accent },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
