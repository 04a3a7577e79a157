import { FounderOfferScreen } from '../../screens/founders/FounderOfferScreen.jsx';
import { FoundersWallScreen } from '../../screens/founders/FoundersWallScreen.jsx';

export { PurchaseWatcher as Companion } from '../../components/founders/PurchaseWatcher.jsx';

export default [
  { name: 'FounderOffer', component: FounderOfferScreen },
  { name: 'FoundersWall', component: FoundersWallScreen },
];
