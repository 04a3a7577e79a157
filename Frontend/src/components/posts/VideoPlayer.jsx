import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet, View } from 'react-native';
import { usePlayback } from '../../hooks/usePlayback.js';
import { usePlayerSync } from '../../hooks/usePlayerSync.js';
import { colors, column, radius, space } from '../../utils/theme.js';
import { clock } from '../../utils/time.js';
import { AppText } from '../common/AppText.jsx';
import { MediaNote } from './MediaNote.jsx';
import { Picture } from './Picture.jsx';
import { PlayButton } from './PlayButton.jsx';
import { Scrubber } from './Scrubber.jsx';

const KNOB = 12;

const VIDEO = {
  isReady: (player) => player.status === 'readyToPlay',
  seekTo(player, seconds) {
    player.currentTime = seconds;
  },
};

function Film({ playback }) {
  const player = useVideoPlayer({ uri: playback.uri }, (created) => {
    created.allowsExternalPlayback = false;
  });
  usePlayerSync(player, playback, VIDEO);
  useEventListener(player, 'playToEnd', playback.controls.ended);
  useEventListener(player, 'statusChange', (change) => {
    if (change.status === 'error') playback.controls.failed();
  });

  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      playsInline
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores rounded corners and lags behind a drag.
      surfaceType="textureView"
      style={styles.film}
    />
  );
}

/** Fills its parent with a video. `children` lie over the picture and under the controls. */
export function VideoPlayer({ postId, item, active, children }) {
  const playback = usePlayback(postId, item, active);
  return (
    <View style={styles.stage}>
      <Picture postId={postId} item={item} fit="contain" />
      <View style={StyleSheet.absoluteFill}>
        {playback.uri ? <Film key={playback.uri} playback={playback} /> : null}
      </View>
      {children}
      <MediaNote source={playback} />
      <View style={styles.foot}>
        <View style={styles.controls}>
          <PlayButton playback={playback} noun="video" />
          <Scrubber label="Video position" playback={playback}>
            <View style={styles.rail}>
              <View style={[styles.played, { width: `${playback.played * 100}%` }]} />
              <View style={styles.knob} />
            </View>
          </Scrubber>
          <AppText variant="small" maxFontSizeMultiplier={1.3} style={styles.time}>
            {clock(playback.position)} / {clock(playback.duration)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end' },
  film: { width: '100%', height: '100%' },
  foot: { ...column, padding: space.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.xs,
    paddingRight: space.md,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
  rail: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.faint,
  },
  played: { height: 4, borderRadius: radius.full, backgroundColor: colors.accent },
  knob: {
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
  time: { fontVariant: ['tabular-nums'] },
});
