import { PostDetailScreen } from '../../screens/posts/PostDetailScreen.jsx';
import { ShareSheetScreen } from '../../screens/posts/ShareSheetScreen.jsx';
import { ViewerScreen } from '../../screens/posts/ViewerScreen.jsx';

const OVERLAY = { presentation: 'transparentModal', animation: 'fade' };

export default [
  { name: 'PostDetail', component: PostDetailScreen },
  { name: 'Viewer', component: ViewerScreen, options: OVERLAY },
  { name: 'ShareSheet', component: ShareSheetScreen, options: OVERLAY },
];
