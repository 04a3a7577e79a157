import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useDevices } from '../../context/DevicesContext.js';
import { usePermissions } from '../../hooks/usePermissions.js';
import { Spinner } from '../common/Spinner.jsx';
import { Stage, StageMessage } from './Stage.jsx';
import { Button } from '../common/Button.jsx';
import { TOOLS } from './tools.js';

const ICONS = { camera: CameraOff, microphone: MicOff };

/** Shows a tool once it has its permissions. `instead` is a way to go on without them. */
export function PermissionGate({ kind, instead, children }) {
  const { system } = useDevices();
  const { needs, purpose } = TOOLS[kind];
  const { missing, ask } = usePermissions(needs);

  if (missing === null) return children;
  if (!missing) {
    return (
      <Stage>
        <Spinner label="Waiting for permission" />
      </Stage>
    );
  }
  return (
    <StageMessage
      icon={ICONS[missing.name]}
      title={`The ${missing.name} is off for Alcove`}
      body={`To ${purpose}, allow it in your phone’s settings. Tools that don’t need it still work.`}
      action={{ label: 'Open settings', small: true, onPress: () => system.openSettings() }}
    >
      {missing.canAskAgain ? (
        <Button small variant="ghost" label="Ask me again" onPress={ask} />
      ) : null}
      {instead}
    </StageMessage>
  );
}
