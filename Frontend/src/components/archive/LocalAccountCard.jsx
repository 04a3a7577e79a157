import Eraser from 'lucide-react-native/icons/eraser';
import { StyleSheet } from 'react-native';
import { useDialogs } from '../../context/DialogsContext.js';
import { useEraseLocalAccountMutation } from '../../store/slices/archive.js';
import { byteSize } from '../../utils/bytes.js';
import { space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { ListRow } from '../common/ListRow.jsx';
import { ExportRow } from './ExportRow.jsx';
import { postCount } from './words.js';

function describeHoldings({ posts, bytes }) {
  if (posts === null) return 'Its posts can’t be read';
  if (!posts) return 'No posts on this phone';
  return bytes ? `${postCount(posts)} · ${byteSize(bytes)}` : postCount(posts);
}

export function LocalAccountCard({ account, onErased }) {
  const { confirm } = useDialogs();
  const [eraseAccount, { isLoading }] = useEraseLocalAccountMutation();
  const name = `@${account.username}`;

  async function erase() {
    const agreed = await confirm({
      title: `Erase ${name} from this phone?`,
      body: 'Its private posts, its draft and anything not yet sent are deleted for good. The account itself, and what it has shared, stay on the server.',
      action: 'Erase',
      danger: true,
    });
    if (agreed && !(await eraseAccount(account.id)).error) onErased();
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subtitle">
        {name}
      </AppText>
      <AppText variant="small" tone="quiet">
        {describeHoldings(account)}
      </AppText>
      {account.posts === 0 ? null : (
        <ExportRow signedOutId={account.id} label={`Export posts of ${name}`} />
      )}
      <ListRow
        danger
        icon={Eraser}
        title="Erase from this phone"
        label={`Erase from this phone: ${name}`}
        disabled={isLoading}
        onPress={erase}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.sm },
});
