import Eraser from 'lucide-react-native/icons/eraser';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '../../context/DialogsContext.js';
import { useToast } from '../../hooks/useToast.js';
import { useClearCacheMutation } from '../../store/slices/media.js';
import { byteSize } from '../../utils/bytes.js';
import { space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Button } from '../common/Button.jsx';
import { Card } from '../common/Card.jsx';
import { SectionLabel } from '../common/SectionLabel.jsx';

export function CacheSection({ bytes }) {
  const [clearCache, { isLoading }] = useClearCacheMutation();
  const { confirm } = useDialogs();
  const toast = useToast();

  async function clear() {
    const agreed = await confirm({
      title: 'Clear the cache?',
      body: `This frees ${byteSize(bytes)} and deletes no post. What friends shared, saved posts included, will need a connection to load again.`,
      action: 'Clear',
    });
    if (agreed && !(await clearCache()).error) toast('Cache cleared.', 'good');
  }

  return (
    <View style={styles.section}>
      <SectionLabel>Cache</SectionLabel>
      <Card style={styles.card}>
        <AppText tone="quiet">
          Copies of what you have opened, so that it loads at once and offline. When the cache is
          full, the ones unused for longest go first. Your own originals never do.
        </AppText>
        <Button
          label="Clear cache"
          variant="secondary"
          icon={Eraser}
          loading={isLoading}
          disabled={!bytes}
          onPress={clear}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  card: { gap: space.md },
});
