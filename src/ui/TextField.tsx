import {type ReactElement, type Ref, useState} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

import {Stack} from './Stack';
import {Text} from './Text';
import {createStyles, useColors} from './theme/theme';
import {RADII, SPACING, TYPOGRAPHY} from './theme/tokens';
import {useIsTouchLocked} from './touchLock';
import {useErrorAnnouncement} from './useErrorAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur' | 'editable'> {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string | null;
  /** Large spaced characters, for a sign-in or invite code. */
  isCode?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isCode,
  readOnly,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isTouchLocked = useIsTouchLocked();
  const [isFocused, setIsFocused] = useState(false);
  useErrorAnnouncement(error);
  const note = error ?? hint;
  return (
    <Stack gap="sm">
      <Text variant="subhead" color="textSecondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        editable={!readOnly && !isTouchLocked}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.accentText}
        maxFontSizeMultiplier={1.5}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isCode && styles.code,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          isTouchLocked && styles.locked,
        ]}
        {...inputProps}
      />
      {note !== undefined && (
        <Text
          variant="caption"
          color={error ? 'dangerText' : 'textSecondary'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {note}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStyles(colors => ({
  input: {
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADII.button,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  code: {
    minHeight: 64,
    fontFamily: TYPOGRAPHY.figure.fontFamily,
    fontSize: TYPOGRAPHY.figure.fontSize,
    letterSpacing: 6,
    textAlign: 'center',
  },
  focused: {borderColor: colors.accentText},
  invalid: {borderColor: colors.dangerText},
  locked: {opacity: 0.45},
}));
