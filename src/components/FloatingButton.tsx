import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { SHADOWS, SPACING } from '../theme/tokens';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

export function FloatingButton(props: Omit<ButtonProps, 'variant' | 'style'>) {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    minHeight: 56,
    paddingHorizontal: 20,
    boxShadow: SHADOWS.floating,
  },
});
