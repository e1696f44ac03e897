import { useEffect, useState, type Ref } from 'react';
import { AccessibilityInfo, TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, fonts, radius, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
  hint?: string;
  /** For a number or a code that is the screen's main input. */
  isLarge?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, isLarge, ...props }: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={1.3}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isLarge && styles.large,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
        {...props}
      />
      {error ? (
        <View style={styles.error}>
          <Icon name="error" size={18} color="errorText" />
          <Text role="alert" variant="secondary" color="errorText" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : (
        hint && <Text variant="secondary">{hint}</Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  large: { minHeight: 64, fontFamily: fonts.heading, fontSize: 26, letterSpacing: 1 },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.errorText },
  error: { flexDirection: 'row', gap: spacing.sm },
  errorText: { flex: 1 },
}));
