import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Overlay, OverlayTitle } from './Overlay';
import { createStyles } from '../theme/theme';
import { RADIUS, SHADOWS, SPACING } from '../theme/tokens';

interface DialogProps {
  title: string;
  message?: string;
  /** Stacked buttons, the main action first. Each one closes the dialog itself. */
  actions?: ButtonProps[];
  onClose: () => void;
  children?: ReactNode;
}

/** The app's only dialog. It is open while mounted. */
export function Dialog({ title, message, actions = [], onClose, children }: DialogProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <Animated.View entering={FadeIn.duration(140)} style={styles.backdrop}>
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" style={styles.frame}>
          <View
            role="dialog"
            aria-label={title}
            style={[
              styles.card,
              { marginTop: top + SPACING.lg, marginBottom: bottom + SPACING.lg },
            ]}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <OverlayTitle key={title}>
                <AppText variant="heading" role="heading" isCentered>
                  {title}
                </AppText>
              </OverlayTitle>
              {message !== undefined && (
                <AppText color="secondaryText" isCentered>
                  {message}
                </AppText>
              )}
              {children}
              {actions.length > 0 && (
                <View style={styles.actions}>
                  {actions.map((action) => (
                    <Button key={action.label} {...action} />
                  ))}
                </View>
              )}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.raised,
    boxShadow: SHADOWS.floating,
  },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.lg },
  actions: { gap: SPACING.xs, marginTop: SPACING.sm },
}));
