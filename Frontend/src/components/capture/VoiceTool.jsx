import { LIMITS } from '@alcove/common/limits.js';
import Mic from 'lucide-react-native/icons/mic';
import { StyleSheet, View } from 'react-native';
import {
  useFinishCapturingMutation,
  useRecordingQuery,
  useRecordVoiceMutation,
} from '../../store/slices/drafts.js';
import { colors, fonts, space } from '../../utils/theme.js';
import { clock } from '../../utils/time.js';
import { AppText } from '../common/AppText.jsx';
import { Waveform } from '../posts/Waveform.jsx';
import { PermissionGate } from './PermissionGate.jsx';
import { ShutterRow } from './ShutterRow.jsx';
import { Stage } from './Stage.jsx';

/** As many bars as fit the width below, so that each level keeps its own bar as it moves left. */
const BARS = 44;
const WAVE_WIDTH = 244;

function Recorder() {
  const { data: recording } = useRecordingQuery();
  const [record] = useRecordVoiceMutation();
  const [stop] = useFinishCapturingMutation();
  const heard = recording?.levels.slice(-BARS) ?? [];
  const levels = Array.from({ length: BARS }, (_, bar) => heard[bar] ?? 0);

  return (
    <Stage
      style={styles.panel}
      controls={
        <ShutterRow
          icon={Mic}
          label={recording ? 'Stop recording' : 'Record voice'}
          used={recording ? recording.seconds / LIMITS.voiceSeconds : undefined}
          onPress={() => (recording ? stop() : record())}
        />
      }
    >
      <View>
        <AppText role="timer" variant="hero" align="center" style={styles.digits}>
          {clock(recording?.seconds)}
        </AppText>
        <AppText variant="small" tone={recording ? 'accent' : 'quiet'} align="center">
          {recording ? 'Recording' : `Up to ${LIMITS.voiceSeconds / 60} minutes`}
        </AppText>
      </View>
      <Waveform levels={levels} progress={heard.length / BARS} height={64} style={styles.wave} />
    </Stage>
  );
}

export function VoiceTool() {
  return (
    <PermissionGate kind="voice">
      <Recorder />
    </PermissionGate>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.accentLine,
    backgroundColor: colors.accentFill,
  },
  digits: { fontFamily: fonts.regular, fontVariant: ['tabular-nums'] },
  wave: { width: WAVE_WIDTH },
});
