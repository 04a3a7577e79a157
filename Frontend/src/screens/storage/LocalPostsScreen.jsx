import Check from 'lucide-react-native/icons/check';
import { LocalAccountCard } from '../../components/archive/LocalAccountCard.jsx';
import { AppText } from '../../components/common/AppText.jsx';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { Header } from '../../components/common/Header.jsx';
import { QueryState } from '../../components/common/QueryState.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { useLocalAccountUsageQuery } from '../../store/slices/archive.js';

/** For someone who can no longer sign in. LocalPostsLink has asked for the phone's passcode. */
export function LocalPostsScreen({ navigation }) {
  const query = useLocalAccountUsageQuery();
  return (
    <Screen scroll header={<Header title="Posts on this phone" back />}>
      <QueryState query={query}>
        {(accounts) =>
          accounts.length ? (
            <>
              <AppText tone="quiet">
                Your own posts stay on this phone when you’re signed out. You can take a copy, and
                import it into any account, or erase them.
              </AppText>
              {accounts.map((account) => (
                <LocalAccountCard key={account.id} account={account} onErased={query.refetch} />
              ))}
            </>
          ) : (
            <EmptyState
              icon={Check}
              title="Nothing is left here"
              body="This phone holds no account’s posts."
              action={{ label: 'Back to sign-in', onPress: () => navigation.goBack() }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
