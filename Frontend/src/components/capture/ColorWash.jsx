import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { textColors } from '../../utils/theme.js';

/** One of the twelve text colours. Without a `style` it fills its parent. */
export function ColorWash({ name, style = StyleSheet.absoluteFill }) {
  return (
    <LinearGradient
      colors={textColors[name].stops}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={style}
    />
  );
}
