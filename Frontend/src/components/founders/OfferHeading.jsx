import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { fonts, space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Avatar } from '../common/Avatar.jsx';
import { Disc } from '../common/Disc.jsx';
import { headline } from './words.js';

/** While numbers are left, the member sees their own picture as it would look with the badge. */
export function OfferHeading({ me, standing }) {
  const { lead, stress, body } = headline(me, standing);
  return (
    <View aria-live="polite" style={styles.heading}>
      <View aria-hidden={!me.isFounder}>
        {me.isFounder || standing.open ? (
          <Avatar user={{ ...me, isFounder: true }} size={72} />
        ) : (
          <Disc icon={Star} size={72} />
        )}
      </View>
      <AppText role="heading" variant="title" align="center">
        {lead}{' '}
        <AppText variant="title" tone="founder" style={styles.stress}>
          {stress}
        </AppText>
      </AppText>
      <AppText tone="quiet" align="center">
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm },
  stress: { fontFamily: fonts.serifItalic },
});
