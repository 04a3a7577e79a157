import { LIMITS } from '@alcove/common/limits.js';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Notice } from '../common/Notice.jsx';
import { SectionLabel } from '../common/SectionLabel.jsx';
import { Tag } from '../common/Tag.jsx';
import { useAnnouncement } from '../common/useAnnouncement.js';
import { DraftActions } from './DraftActions.jsx';
import { DraftStrip } from './DraftStrip.jsx';
import { THUMB_SIZE } from './DraftThumb.jsx';

function NothingYet({ everSaved }) {
  return everSaved ? (
    <AppText variant="small" tone="quiet">
      Text, photos, video and voice gather here, into one post.
    </AppText>
  ) : (
    <Notice
      tone="info"
      icon={Smartphone}
      text="Private posts are kept only on this phone. Deleting the app deletes them."
    />
  );
}

export function DraftTray({ draft, focus, isFull }) {
  const { items, everSaved } = draft;
  const count = `${items.length} of ${LIMITS.itemsPerPost} items`;
  useAnnouncement(items.length > 0 && count);

  return (
    <View>
      <View style={styles.head}>
        <SectionLabel>{count}</SectionLabel>
        <Tag icon={Lock} label="Stays on this phone" />
      </View>
      <View style={[styles.body, !items.length && styles.empty]}>
        {items.length ? (
          <>
            <DraftStrip items={items} focus={focus} isFull={isFull} />
            <DraftActions items={items} focus={focus} />
          </>
        ) : (
          <NothingYet everSaved={everSaved} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    marginBottom: space.xs,
  },
  // As tall empty as full, so that the shutter stays under the thumb after the first photo.
  body: { minHeight: THUMB_SIZE + sizes.target },
  empty: { paddingTop: space.sm },
});
