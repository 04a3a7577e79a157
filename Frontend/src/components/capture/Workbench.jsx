import { LIMITS } from '@alcove/common/limits.js';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Layers from 'lucide-react-native/icons/layers';
import { StyleSheet } from 'react-native';
import { useRetryDraftMutation } from '../../store/slices/drafts.js';
import { Spinner } from '../common/Spinner.jsx';
import { ItemView } from '../posts/ItemView.jsx';
import { CameraTool } from './CameraTool.jsx';
import { Stage, StageMessage } from './Stage.jsx';
import { TextTool } from './TextTool.jsx';
import { VoiceTool } from './VoiceTool.jsx';

function Playback({ item }) {
  const [retry] = useRetryDraftMutation();
  if (item.state === 'failed') {
    return (
      <StageMessage
        icon={CircleAlert}
        title="This is not stored yet"
        body={item.problem}
        action={{ label: 'Try again', small: true, onPress: () => retry() }}
      />
    );
  }
  return (
    <Stage style={item.kind === 'voice' && styles.untinted}>
      {item.state === 'ready' ? (
        <ItemView postId={null} item={item} />
      ) : (
        <Spinner label="Storing" />
      )}
    </Stage>
  );
}

/** Whatever is in `focus`: a tool, text to edit, or a capture to look at and play. */
export function Workbench({ focus, isFull, typing, locked }) {
  const { kind, id, item } = focus;
  if (!item && isFull) {
    return (
      <StageMessage
        icon={Layers}
        title="This post is full"
        body={`A post holds ${LIMITS.itemsPerPost} items. Save it, or remove one to add another.`}
      />
    );
  }
  if (kind === 'text') return <TextTool key={id} {...{ id, item, typing, locked }} />;
  if (item) return <Playback item={item} />;
  return kind === 'voice' ? <VoiceTool /> : <CameraTool key={kind} kind={kind} />;
}

const styles = StyleSheet.create({
  untinted: { backgroundColor: 'transparent' },
});
