import { LIMITS } from '@alcove/common/limits.js';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDevices } from '../../context/DevicesContext.js';
import { useDialogs } from '../../context/DialogsContext.js';
import { useToast } from '../../hooks/useToast.js';
import { space } from '../../utils/theme.js';
import { AppText } from './AppText.jsx';
import { Avatar } from './Avatar.jsx';
import { Tappable } from './Tappable.jsx';

const AVATAR_JPEG = { maxEdge: LIMITS.avatarEdge, quality: 0.85, square: true, base64: true };

/**
 * An avatar to tap and change. user: whose it is.
 * value, onChange: a square JPEG in base64, null for no picture, undefined for the user's present one.
 */
export function AvatarPicker({ user, value, onChange }) {
  const { picker, images, files, permissions, system } = useDevices();
  const { menu, confirm } = useDialogs();
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  const avatarUrl = value === undefined ? user.avatarUrl : null;
  const hasPicture = Boolean(value || avatarUrl);
  const label = hasPicture ? 'Change photo' : 'Add a photo';

  async function fromCamera() {
    if ((await permissions.request('camera')).granted) return picker.cameraPhoto();
    const wanted = await confirm({
      title: 'The camera is switched off',
      body: 'Allow it in Settings to take a photo, or choose one from your library.',
      action: 'Open settings',
    });
    if (wanted) await system.openSettings();
    return [];
  }

  async function take(pick) {
    setBusy(true);
    try {
      const [picked] = await pick();
      if (!picked) return;
      const jpeg = await images
        .toJpeg(picked.uri, AVATAR_JPEG)
        .finally(() => files.discard(picked.uri));
      await files.discard(jpeg.uri);
      onChange(jpeg.base64);
    } catch {
      toast('That picture could not be opened. Try another.', 'danger');
    } finally {
      setBusy(false);
    }
  }

  const fromLibrary = () => picker.photos({ limit: 1 });
  const actions = [
    { label: 'Choose from library', icon: ImageIcon, onPress: () => take(fromLibrary) },
    { label: 'Take a photo', icon: Camera, onPress: () => take(fromCamera) },
    hasPicture && {
      label: 'Remove photo',
      icon: Trash,
      danger: true,
      onPress: () => onChange(null),
    },
  ].filter(Boolean);

  return (
    <Tappable
      label={label}
      disabled={busy}
      onPress={() => menu({ title: 'Your photo', actions })}
      style={styles.picker}
    >
      <Avatar
        user={{ ...user, avatarUrl }}
        uri={value ? `data:image/jpeg;base64,${value}` : undefined}
        size={88}
      />
      <AppText variant="strong" tone="accent">
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', alignItems: 'center', gap: space.sm },
});
