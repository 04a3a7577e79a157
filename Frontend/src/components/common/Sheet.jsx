import { useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { SheetPanel } from './SheetPanel.jsx';
import { ToastHost } from './ToastHost.jsx';

/**
 * A bottom sheet over everything else. visible. onClose: the backdrop, a drag or Android's back.
 * onGone: it has left the screen. Open a system picker only then, as on iOS it would be covered.
 * title, footer, scroll: see SheetPanel.
 */
export function Sheet({ visible, onGone, ...panel }) {
  const [mounted, setMounted] = useState(visible);
  if (visible && !mounted) setMounted(true);
  if (!mounted) return null;

  const content = (
    <>
      <KeyboardDismissal />
      <SheetPanel
        {...panel}
        role={undefined}
        aria-label={undefined}
        leaving={!visible}
        onGone={() => {
          setMounted(false);
          onGone?.();
        }}
      />
      <ToastHost />
    </>
  );

  // An iOS Modal is presented by its nearest view controller, and that fails while the controller
  // presents a modal screen or another Modal. An overlay is added to the window itself.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={panel.onClose}
    >
      {content}
    </Modal>
  );
}

/** Puts away the keyboard of the screen beneath, before a field in the sheet can take focus. */
function KeyboardDismissal() {
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  return null;
}
