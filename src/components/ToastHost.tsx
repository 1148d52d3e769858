import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from './AppText';
import { useHasOpenOverlay } from './Overlay';
import { Touchable } from './Touchable';
import { useAnnouncement } from './use-announcement';
import { useRuntime } from '../store/hooks';
import { UNDO_DURATION_MS } from '../store/toast-store';
import { createStyles, useIsLargeText } from '../theme/theme';
import { RADIUS, SHADOWS, SPACING, TOUCH_TARGET } from '../theme/tokens';

const MESSAGE_DURATION_MS = 4_000;

/** Keeps the toast above the tab bar and a screen's bottom bar, which large text stacks. */
const BOTTOM_OFFSET = 84;
const LARGE_TEXT_BOTTOM_OFFSET = 148;

export function ToastHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const bottomOffset = useIsLargeText() ? LARGE_TEXT_BOTTOM_OFFSET : BOTTOM_OFFSET;
  const { toasts, services } = useRuntime();
  const hasOpenOverlay = useHasOpenOverlay();
  const { toast } = useStore(toasts);
  useAnnouncement(
    toast?.onUndo ? t('common.undoAvailable', { message: toast.message }) : toast?.message,
  );

  useEffect(() => {
    if (!toast) return;
    const timer = services.device
      .getAccessibleTimeout(toast.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS)
      .then((timeoutMs) => setTimeout(toasts.expire, timeoutMs));
    return () => void timer.then(clearTimeout);
  }, [toast, toasts, services]);

  // Above a sheet, Undo would cover the sheet's main button.
  if (!toast || (toast.onUndo && hasOpenOverlay)) return null;
  return (
    <Animated.View
      entering={FadeIn.duration(160)}
      style={[styles.toast, !toast.onUndo && styles.passive, { bottom: bottom + bottomOffset }]}
    >
      <AppText role="alert" color="onInverseSurface" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.onUndo && (
        <Touchable label={t('common.undo')} onPress={toasts.undo} style={styles.action}>
          <AppText variant="item" color="inversePrimary">
            {t('common.undo')}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flexGrow: 1, flexBasis: 150, paddingVertical: 14 },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
}));
