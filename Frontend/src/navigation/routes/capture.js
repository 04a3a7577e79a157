import { CaptureScreen } from '../../screens/capture/CaptureScreen.jsx';

export default [
  {
    name: 'Capture',
    component: CaptureScreen,
    options: { presentation: 'fullScreenModal', animation: 'slide_from_bottom' },
  },
];
