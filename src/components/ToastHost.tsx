import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useAnnouncement } from './use-announcement';
import { useRuntime } from '../store/hooks';
import { UNDO_DURATION_MS } from '../store/toast-store';
import { createStyles } from '../theme/theme';
import { RADIUS, SHADOWS, SPACING, TOUCH_TARGET } from '../theme/tokens';

const MESSAGE_DURATION_MS = 4_000;

/** Keeps the toast above the tab bar and a screen's bottom bar. */
const BOTTOM_OFFSET = 84;

export function ToastHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { toasts } = useRuntime();
  const { toast } = useStore(toasts);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(toasts.expire, toast.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeIn.duration(160)}
      style={[styles.toast, { bottom: bottom + BOTTOM_OFFSET }]}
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
  message: { flexGrow: 1, flexBasis: 150, paddingVertical: 14 },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
}));
