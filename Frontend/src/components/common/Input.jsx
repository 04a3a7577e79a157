import { textLength } from '@alcove/common/text.js';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { grouped } from '@alcove/common/numbers.js';
import { colors, fonts, fontSizes, radius, sizes, space } from '../../utils/theme.js';
import { AppText } from './AppText.jsx';
import { SectionLabel } from './SectionLabel.jsx';
import { useAnnouncement } from './useAnnouncement.js';

const COUNT_FROM = 0.8;

/**
 * A text field; other props, `ref` among them, go to the TextInput.
 * label: required; hideLabel keeps it for screen readers only. error, hint: a line beneath.
 * limit: shows a count of code points near and over it. Text is never cut; the form refuses it.
 * icon: a Lucide icon. style: of the whole. inputStyle: of the box.
 */
export function Input({
  label,
  hideLabel = false,
  error,
  hint,
  icon: Icon,
  limit,
  style,
  inputStyle,
  ...rest
}) {
  if (!label) throw new Error('A field needs a label.');
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);
  const length = limit ? textLength(rest.value ?? '') : 0;
  const counted = length >= limit * COUNT_FROM;
  const over = length > limit;
  const invalid = Boolean(error) || over;

  return (
    <View style={[styles.whole, style]}>
      {hideLabel ? null : <SectionLabel aria-hidden>{label}</SectionLabel>}
      <View style={styles.field}>
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          accessibilityHint={error || hint}
          placeholderTextColor={colors.quiet}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            Icon && styles.besideIcon,
            rest.multiline && styles.multiline,
            inputStyle,
            focused && styles.focused,
            invalid && styles.invalid,
          ]}
          {...rest}
        />
        {Icon ? (
          <View style={styles.icon}>
            <Icon size={18} color={colors.quiet} />
          </View>
        ) : null}
      </View>
      {error || hint || counted ? (
        <View style={styles.notes}>
          <AppText
            role={error ? 'alert' : undefined}
            variant="small"
            tone={error ? 'danger' : 'quiet'}
            style={styles.note}
          >
            {error || hint}
          </AppText>
          {counted ? (
            <AppText variant="small" tone={over ? 'danger' : 'quiet'}>
              {`${grouped(length)} / ${grouped(limit)}`}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { gap: space.sm },
  field: { justifyContent: 'center' },
  input: {
    minHeight: sizes.input,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.wash,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: fontSizes.md,
  },
  besideIcon: { paddingLeft: 42 },
  multiline: { paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
  // The border is the focus ring. Coral here would be mistaken for the red of an error.
  focused: { borderColor: colors.quiet, outlineStyle: 'solid', outlineWidth: 0 },
  invalid: { borderColor: colors.danger },
  icon: { position: 'absolute', left: 15, pointerEvents: 'none' },
  notes: { flexDirection: 'row', gap: space.sm },
  note: { flex: 1 },
});
