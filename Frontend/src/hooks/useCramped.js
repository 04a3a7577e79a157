import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 650;
const ROOMY_WIDTH = 280;

/** True on a short phone, or with large text, where a tall footer would leave no room to scroll. */
export function useCramped() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
}

/** True when large text leaves a line too short for labelled controls side by side. */
export function useNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
