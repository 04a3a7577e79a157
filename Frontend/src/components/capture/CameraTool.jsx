import { LIMITS } from '@alcove/common/limits.js';
import { useIsFocused } from '@react-navigation/native';
import Aperture from 'lucide-react-native/icons/aperture';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevices } from '../../context/DevicesContext.js';
import {
  useFinishCapturingMutation,
  usePickMediaMutation,
  useRecordingQuery,
  useRecordVideoMutation,
  useTakePhotoMutation,
} from '../../store/slices/drafts.js';
import { colors, radius, space } from '../../utils/theme.js';
import { clock } from '../../utils/time.js';
import { AppText } from '../common/AppText.jsx';
import { Button } from '../common/Button.jsx';
import { IconButton } from '../common/IconButton.jsx';
import { PermissionGate } from './PermissionGate.jsx';
import { ShutterRow, SideAction } from './ShutterRow.jsx';
import { Stage, StageMessage } from './Stage.jsx';

function PhotoControls({ camera, ready, pick }) {
  const [takePhoto, { isLoading }] = useTakePhotoMutation();
  return (
    <ShutterRow
      label="Take photo"
      disabled={!ready || isLoading}
      onPress={() => takePhoto(camera.current)}
      left={<SideAction label="Library" icon={Images} onPress={() => pick('library')} />}
      right={<SideAction label="Camera app" icon={Aperture} onPress={() => pick('cameraPhoto')} />}
    />
  );
}

function VideoControls({ camera, ready, pick, recording }) {
  const [record] = useRecordVideoMutation();
  const [stop] = useFinishCapturingMutation();
  return (
    <ShutterRow
      icon={Video}
      label={recording ? 'Stop recording' : 'Record video'}
      disabled={!ready}
      used={recording ? recording.seconds / LIMITS.videoSeconds : undefined}
      onPress={() => (recording ? stop() : record(camera.current))}
      right={<SideAction label="Camera app" icon={Aperture} onPress={() => pick('cameraVideo')} />}
    />
  );
}

function VideoTimer({ recording }) {
  return (
    <View role="timer" style={styles.timer}>
      {recording ? <View style={styles.light} /> : null}
      <AppText variant="small" style={styles.digits}>
        {`${clock(recording?.seconds)} / ${clock(LIMITS.videoSeconds)}`}
      </AppText>
    </View>
  );
}

function LiveCamera({ kind, pick, instead }) {
  const { View: Viewfinder } = useDevices().camera;
  const { data: recording } = useRecordingQuery();
  const isFocused = useIsFocused();
  const camera = useRef(null);
  const [facing, setFacing] = useState('back');
  const [status, setStatus] = useState('starting');

  const isOn = isFocused || Boolean(recording);
  if (!isOn && status !== 'starting') setStatus('starting');

  function flip() {
    setStatus('starting');
    setFacing(facing === 'back' ? 'front' : 'back');
  }

  if (status === 'failed') {
    const restart = () => {
      setFacing('back');
      setStatus('starting');
    };
    return (
      <StageMessage
        icon={CameraOff}
        title="The camera did not start"
        body="Another app may be using it."
        action={{ label: 'Try again', small: true, onPress: restart }}
      >
        {instead}
      </StageMessage>
    );
  }

  const Controls = kind === 'video' ? VideoControls : PhotoControls;
  return (
    <Stage controls={<Controls {...{ camera, pick, recording }} ready={status === 'ready'} />}>
      {isOn ? (
        <Viewfinder
          ref={camera}
          facing={facing}
          mode={kind === 'video' ? 'video' : 'picture'}
          onReady={() => setStatus('ready')}
          onError={() => setStatus('failed')}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {kind === 'video' ? <VideoTimer recording={recording} /> : null}
      {recording ? null : (
        <IconButton
          variant="overlay"
          icon={SwitchCamera}
          label={facing === 'back' ? 'Use the front camera' : 'Use the back camera'}
          onPress={flip}
          style={styles.flip}
        />
      )}
    </Stage>
  );
}

/** The photo or the video tool, by `kind`. */
export function CameraTool({ kind }) {
  const [pick] = usePickMediaMutation();
  const instead = kind === 'photo' && (
    <Button
      small
      variant="ghost"
      icon={Images}
      label="Choose from library"
      onPress={() => pick('library')}
    />
  );
  return (
    <PermissionGate kind={kind} instead={instead}>
      <LiveCamera kind={kind} pick={pick} instead={instead} />
    </PermissionGate>
  );
}

const styles = StyleSheet.create({
  flip: { position: 'absolute', top: space.sm, right: space.sm },
  timer: {
    position: 'absolute',
    top: 14,
    left: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
  light: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.accent },
  digits: { fontVariant: ['tabular-nums'] },
});
