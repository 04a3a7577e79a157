import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../utils/theme.js';
import { AppText } from './AppText.jsx';
import { Checkbox } from './Checkbox.jsx';
import { Tappable } from './Tappable.jsx';

/**
 * One row of a list or a menu. It has no side padding.
 * title, detail (in detailTone): its two lines; `lines` shortens each to that many,
 * or `detailLines` the second. growth: the most that they follow the system's font size.
 * icon: a Lucide icon; or left: any element. value: quiet words at the end. chevron. danger.
 * onPress makes it a control, named `label` or else the title; with `checked`, a checkbox.
 * right: other controls. They stand beside the row's own, never inside it.
 */
export function ListRow({
  title,
  detail,
  detailTone = 'quiet',
  lines,
  detailLines = lines,
  growth,
  icon: Icon,
  left,
  value,
  chevron = false,
  danger = false,
  checked,
  right,
  label = title,
  style,
  ...control
}) {
  const checkable = checked !== undefined;
  const content = (
    <>
      {Icon ? <Icon size={20} color={danger ? colors.danger : colors.quiet} /> : left}
      <View style={styles.words}>
        <AppText
          variant="strong"
          tone={danger ? 'danger' : 'text'}
          align="left"
          numberOfLines={lines}
          maxFontSizeMultiplier={growth}
        >
          {title}
        </AppText>
        {detail ? (
          <AppText
            variant="small"
            tone={detailTone}
            align="left"
            numberOfLines={detailLines}
            maxFontSizeMultiplier={growth}
          >
            {detail}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="small" tone="quiet">
          {value}
        </AppText>
      ) : null}
      {chevron ? <ChevronRight size={18} color={colors.quiet} /> : null}
      {checkable ? <Checkbox checked={checked} /> : null}
    </>
  );

  return (
    <View style={[styles.row, style]}>
      {control.onPress ? (
        <Tappable
          label={label}
          role={checkable ? 'checkbox' : 'button'}
          aria-checked={checked}
          accessibilityHint={[detail, value].filter((part) => typeof part === 'string').join(', ')}
          style={styles.main}
          {...control}
        >
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  main: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 6,
  },
  words: { flex: 1 },
});
