import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../utils/theme.js';

/** A list draws its rows one by one, so each carries its share of the card around them. */
export const cardSlice = (isFirst, isLast) => [
  styles.slice,
  isFirst && styles.first,
  isLast && styles.last,
];

const styles = StyleSheet.create({
  slice: {
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: {
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  last: {
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
});
