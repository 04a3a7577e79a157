import EyeOff from 'lucide-react-native/icons/eye-off';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { Header } from '../../components/common/Header.jsx';
import { QueryState } from '../../components/common/QueryState.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { useOpenedPost } from '../../hooks/useOpenedPost.js';
import { leave } from '../../utils/moves.js';
import { OwnPost } from './OwnPost.jsx';
import { ReceivedPost } from './ReceivedPost.jsx';

export function PostDetailScreen({ navigation, route }) {
  const query = useOpenedPost(route.params.postId);
  const post = query.data;
  if (post) {
    const Detail = post.mine ? OwnPost : ReceivedPost;
    return <Detail key={post.id} post={post} />;
  }

  return (
    <Screen header={<Header back title="Post" />}>
      <QueryState query={query}>
        <EmptyState
          icon={EyeOff}
          title="This post is no longer here"
          body="A post stays only for as long as its owner chooses."
          action={{ label: 'Done', variant: 'secondary', onPress: () => leave(navigation) }}
        />
      </QueryState>
    </Screen>
  );
}
