import { Image } from 'expo-image';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { useAvatarQuery } from '../../store/slices/session.js';
import { colors, radius } from '../../utils/theme.js';
import { AppText } from './AppText.jsx';
import { Disc } from './Disc.jsx';

const initialOf = (user) =>
  /[\p{L}\d]/u.exec(`${user?.displayName ?? ''}${user?.username ?? ''}`)?.[0].toUpperCase();

/**
 * A person's picture or initial. The founder badge is drawn here and nowhere else.
 * user: any part of a User. size: 40 unless given. uri: a local picture to show instead.
 */
export function Avatar({ user, size = 40, uri, style }) {
  // `currentData`, so that a reused list row never shows the previous person's picture.
  const { currentData } = useAvatarQuery(user?.avatarUrl, { skip: !user?.avatarUrl });
  const picture = uri ?? currentData;
  const initial = initialOf(user);
  const badge = Math.round(11 + size * 0.2);

  return (
    <View style={[{ width: size, height: size }, style]}>
      <Disc size={size} icon={initial ? null : UserRound}>
        {initial ? (
          <AppText
            variant="strong"
            tone="accent"
            allowFontScaling={false}
            style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
          >
            {initial}
          </AppText>
        ) : null}
        {picture ? (
          <Image
            accessibilityLabel=""
            source={{ uri: picture }}
            recyclingKey={picture}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </Disc>
      {user?.isFounder ? (
        <View
          accessible
          role="img"
          aria-label="Founder"
          style={[styles.badge, { width: badge, height: badge }]}
        >
          <Star size={badge / 2} color={colors.ground} fill={colors.ground} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.founder,
  },
});
