import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';
import { useDevices } from '../../context/DevicesContext.js';
import { useDialogs } from '../../context/DialogsContext.js';
import { useToast } from '../../hooks/useToast.js';
import { useDiscardMessageMutation, useRetryMessageMutation } from '../../store/slices/chats.js';
import { longDate } from '../../utils/time.js';
import { UNSENT_LABELS } from './words.js';

/** Gives the function that opens a message's menu: copy, and for a refused one retry or discard. */
export function useMessageMenu() {
  const { system } = useDevices();
  const { menu } = useDialogs();
  const toast = useToast();
  const [retry] = useRetryMessageMutation();
  const [discard] = useDiscardMessageMutation();

  return useCallback(
    ({ id, text, state, at, reason }) => {
      const copy = {
        label: 'Copy text',
        icon: Copy,
        onPress: () =>
          system.copy(text).then(
            () => toast('Copied.'),
            () => toast('That could not be copied.', 'danger'),
          ),
      };
      const whenRefused = [
        { label: 'Try again', icon: RotateCw, onPress: () => retry(id) },
        copy,
        {
          label: 'Discard',
          detail: 'Removes it from this phone. No one has seen it.',
          icon: Trash,
          danger: true,
          onPress: () => discard(id),
        },
      ];
      menu({
        title: UNSENT_LABELS[state] ?? 'Message',
        body: reason ?? longDate(at),
        actions: state === 'refused' ? whenRefused : [copy],
      });
    },
    [system, menu, toast, retry, discard],
  );
}
