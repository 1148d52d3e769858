import type { ComponentProps } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from './AppText';
import { useAnnouncement } from './use-announcement';
import { createStyles, useColors } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  error?: string;
}

export function TextField({ label, error, style, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="item" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        {...inputProps}
        style={[styles.input, error !== undefined && styles.invalid, style]}
      />
      {error !== undefined && (
        <AppText variant="secondary" color="danger" role="alert">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    fontSize: 16,
    color: colors.text,
  },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
}));
