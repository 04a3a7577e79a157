import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 650;

/** True on a short phone, or with large text, where a tall footer would leave no room to scroll. */
export function useCramped() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
}
