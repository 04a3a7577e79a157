import { useEventListener } from 'expo';
import { useAudioPlayer } from 'expo-audio';
import { StyleSheet, View } from 'react-native';
import { usePlayback } from '../../hooks/usePlayback.js';
import { usePlayerSync } from '../../hooks/usePlayerSync.js';
import { colors, radius, space } from '../../utils/theme.js';
import { clock } from '../../utils/time.js';
import { AppText } from '../common/AppText.jsx';
import { hasFailed, mediaStatus } from './MediaNote.jsx';
import { PlayButton } from './PlayButton.jsx';
import { Scrubber } from './Scrubber.jsx';
import { Waveform } from './Waveform.jsx';

const AUDIO = {
  isReady: (player) => player.isLoaded && !player.isBuffering,
  seekTo: (player, seconds) => player.seekTo(seconds),
};

/** Mounted only after Play, so that a feed full of clips holds no native players. */
function Sound({ playback }) {
  // By default a pause ends the app's audio session on iOS, and with it a video just started.
  const player = useAudioPlayer({ uri: playback.uri }, { keepAudioSessionActive: true });
  usePlayerSync(player, playback, AUDIO);
  useEventListener(player, 'playbackStatusUpdate', (status) => {
    if (status.error) playback.controls.failed();
    else if (status.didJustFinish) playback.controls.ended();
  });
  return null;
}

/** A voice clip as one row: Play, a waveform to scrub, and the time. */
export function VoicePlayer({ postId, item, active, waveHeight, style }) {
  const playback = usePlayback(postId, item, active);
  const { playing, position, duration } = playback;
  const status = mediaStatus(playback);

  return (
    <View style={[styles.player, style]}>
      {playback.uri ? <Sound key={playback.uri} playback={playback} /> : null}
      <View style={styles.row}>
        <PlayButton playback={playback} noun="voice clip" />
        <Scrubber label="Voice clip position" playback={playback}>
          <Waveform levels={item.waveform} progress={playback.played} height={waveHeight} />
        </Scrubber>
        <AppText variant="small" tone="quiet" style={styles.time}>
          {clock(playing || position > 0 ? position : duration)}
        </AppText>
      </View>
      {status ? (
        <AppText variant="small" tone={hasFailed(playback) ? 'text' : 'quiet'}>
          {status}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    gap: space.xs,
    paddingVertical: 10,
    paddingHorizontal: 12,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.accentLine,
    backgroundColor: colors.accentFill,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  time: { minWidth: 32, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
