import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useSelector } from 'react-redux';
import { selectToast } from '../../store/slices/toasts.js';
import { Toast } from './Toast.jsx';

let hosts = [];

function setHosts(next) {
  hosts = next;
  hosts.forEach((setOnTop, index) => setOnTop(index === hosts.length - 1));
}

/**
 * A place for the toast. On Android a sheet is a window of its own that covers the app's, so the
 * root and every sheet have a host, and the newest of them draws.
 */
export function ToastHost() {
  const toast = useSelector(selectToast);
  const [onTop, setOnTop] = useState(false);
  useEffect(() => {
    setHosts([...hosts, setOnTop]);
    return () => setHosts(hosts.filter((host) => host !== setOnTop));
  }, []);

  if (!toast || !onTop) return null;
  if (Platform.OS !== 'ios') return <Toast toast={toast} />;
  // A modal screen covers an overlay that was there before it, so each toast gets a new one.
  return (
    <FullWindowOverlay key={toast.id} unstable_accessibilityContainerViewIsModal={false}>
      <Toast toast={toast} />
    </FullWindowOverlay>
  );
}
