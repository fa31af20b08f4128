import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { MAX_FONT_SCALE, RADII, SPACING } from '../constants/theme';
import { AppText } from './AppText';

/** A labelled text input bound to the react-hook-form field `name`, with its error or `helperText` below. */
export function TextField({ control, name, rules, label, helperText, style, ...inputProps }) {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name, rules });
  const { ref: inputRef, value, onChange, onBlur } = field;
  const errorText = fieldState.error?.message;
  return (
    <View style={[styles.field, style]}>
      <AppText variant="overline" color="secondaryText" aria-hidden>
        {label}
      </AppText>
      <TextInput
        ref={inputRef}
        mode="outlined"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={Boolean(errorText)}
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline ? styles.multiline : styles.singleLine}
        style={[styles.input, { backgroundColor: colors.surface }]}
        {...inputProps}
      />
      {Boolean(errorText ?? helperText) && (
        <AppText variant="caption" color={errorText ? 'error' : 'secondaryText'} role={errorText ? 'alert' : undefined}>
          {errorText ?? helperText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, marginTop: SPACING.sm },
  input: { fontSize: 15 },
  outline: { borderRadius: RADII.control },
  singleLine: { minWidth: 0 },
  multiline: { minHeight: 76, paddingTop: SPACING.lg, paddingBottom: SPACING.lg },
});
