import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { fonts, space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Tappable } from '../common/Tappable.jsx';

/** The ways from one's own profile to the offer and the Wall. */
export function FounderLinks({ isFounder }) {
  const navigation = useNavigation();
  const links = {
    FounderOffer: isFounder ? 'Your subscription' : 'Founder offer',
    FoundersWall: 'Founders Wall',
  };
  return (
    <View style={styles.links}>
      {Object.entries(links).map(([route, label]) => (
        <Tappable
          key={route}
          label={label}
          onPress={() => navigation.navigate(route)}
          style={styles.link}
        >
          <AppText variant="small" tone="founder" style={styles.words}>
            {`${label} ›`}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginVertical: -10 },
  link: { justifyContent: 'center', paddingHorizontal: space.sm + space.xs },
  words: { fontFamily: fonts.medium },
});
