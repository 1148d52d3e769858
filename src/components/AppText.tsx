import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '../theme/theme';
import { TYPOGRAPHY, type ColorName } from '../theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = variant === 'secondary' ? 'secondaryText' : 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'title' ? 1.5 : undefined}
      {...textProps}
      style={[styles[variant], isCentered && styles.centered, { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, centered: { textAlign: 'center' } });
