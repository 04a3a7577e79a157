import { DarkTheme } from '@react-navigation/native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../utils/theme.js';

export const containerProps = {
  theme: {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: colors.ground, primary: colors.accent },
  },
  documentTitle: { enabled: false },
};

/** Completes a stack screen's options: it draws its own header, and is still under reduced motion. */
export function useStackOptions() {
  const still = useReducedMotion();
  return (options) => ({ headerShown: false, ...options, ...(still && { animation: 'none' }) });
}
