import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

const LOCK = 'alcove-database';

const OBSTACLES = {
  insecure: {
    title: 'Open Alcove at localhost',
    body: 'Browsers offer storage and the camera only on localhost or over https.',
  },
  taken: {
    title: 'Alcove is open in another tab',
    body: 'Close that tab and this one will carry on. To be a second member at the same time, use a private window.',
  },
};

/** Holds the app back until this tab has the browser's SQLite, which only one tab can open. */
export function OnlyTab({ children }) {
  const [state, setState] = useState(window.isSecureContext ? 'asking' : 'insecure');

  useEffect(() => {
    if (!window.isSecureContext) return undefined;
    const unmounted = Promise.withResolvers();
    const hold = () => {
      setState('held');
      return unmounted.promise;
    };
    navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return hold();
      setState('taken');
      return navigator.locks.request(LOCK, hold);
    });
    return unmounted.resolve;
  }, []);

  if (state === 'held') return children;
  const obstacle = OBSTACLES[state];
  return (
    <View style={styles.page}>
      {obstacle && (
        <View role="alert" style={styles.message}>
          <Text role="heading" style={styles.title}>
            {obstacle.title}
          </Text>
          <Text style={styles.body}>{obstacle.body}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#0B0F18' },
  message: { maxWidth: 400, padding: 32, gap: 12 },
  title: { color: '#EAEAF0', fontSize: 20, fontWeight: '600', textAlign: 'center' },
  body: { color: '#9A9AA3', fontSize: 15, lineHeight: 22, textAlign: 'center' },
});
