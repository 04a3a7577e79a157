import { StorageScreen } from '../../screens/storage/StorageScreen.jsx';

export default [{ name: 'Storage', component: StorageScreen }];
