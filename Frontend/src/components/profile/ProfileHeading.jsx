import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { grouped } from '@alcove/common/numbers.js';
import { nameOf } from '../../utils/names.js';
import { fonts, space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Avatar } from '../common/Avatar.jsx';
import { Tag } from '../common/Tag.jsx';

const LONG_NAME = 24;

const founderLabel = (number) => (number ? `Founder #${grouped(number)}` : 'Founder');

/** A person, large: picture, names and founder tag. uri: see Avatar. children: further tags. */
export function ProfileHeading({ user, uri, children }) {
  const name = nameOf(user);
  return (
    <View style={styles.heading}>
      <Avatar user={user} uri={uri} size={84} style={styles.avatar} />
      {/* The serif's 0 looks like its o, so a bare username is not set in it. */}
      <AppText
        role="heading"
        variant={name.length > LONG_NAME ? 'subtitle' : 'title'}
        maxFontSizeMultiplier={1.5}
        align="center"
        style={!user.displayName && styles.plain}
      >
        {name}
      </AppText>
      {user.displayName ? (
        <AppText variant="small" tone="quiet" align="center" selectable>
          {`@${user.username}`}
        </AppText>
      ) : null}
      <View style={styles.tags}>
        {user.isFounder ? (
          <Tag icon={Star} tone="founder" label={founderLabel(user.founderNumber)} />
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 5 },
  avatar: { alignSelf: 'center', marginBottom: 2 },
  plain: { fontFamily: fonts.medium },
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
