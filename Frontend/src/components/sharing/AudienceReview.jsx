import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Eye from 'lucide-react-native/icons/eye';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme.js';
import { Chip } from '../common/Chip.jsx';
import { Notice } from '../common/Notice.jsx';
import { ChoiceList } from './ChoiceList.jsx';
import { useNotableFirst } from './useNotableFirst.js';
import { audienceSentence } from './words.js';

/** Says who will see the post. With `onPress`, it opens into their names once there are any. */
export function AudienceSentence({ audience, onPress }) {
  const anyone = audience.size > 0;
  return (
    <Notice
      aria-live="polite"
      icon={Eye}
      tone={anyone ? 'accent' : 'quiet'}
      text={audienceSentence([...audience.values()])}
      onPress={anyone ? onPress : undefined}
    />
  );
}

/** Everyone who will see the post, by name, with groups expanded and the links first. */
export function AudienceReview({ choice, onBack }) {
  const members = useNotableFirst([...choice.audience.values()], ({ linked }) => linked);
  const users = members.map((member) => member.user);
  return (
    <ChoiceList
      sections={[{ title: 'Will see this', users }]}
      choice={choice}
      emptyText="No one is chosen."
      header={
        <View style={styles.header}>
          <Chip
            icon={ArrowLeft}
            label="All friends and groups"
            onPress={onBack}
            style={styles.back}
          />
          <AudienceSentence audience={choice.audience} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.sm },
  back: { alignSelf: 'flex-start' },
});
