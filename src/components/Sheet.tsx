import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay, OverlayTitle } from './Overlay';
import { createStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

const FULL_HEIGHT = ['100%'];
const HANDLE_HEIGHT = 4;
const HANDLE_MARGIN = SPACING.sm;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Replaces the visible title. */
  header?: ReactNode;
  /**
   * A sheet fits and scrolls its content. A full-height sheet, for a list with a search field,
   * shrinks above the keyboard and leaves scrolling and padding to its content.
   */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while mounted. */
export function Sheet({ title, onClose, header, isFullHeight = false, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const topInset = top + SPACING.md;

  const titleRow = (
    <View style={styles.titleRow}>
      <OverlayTitle style={styles.fill}>
        {header ?? (
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
        )}
      </OverlayTitle>
      <IconButton icon="close" color="secondaryText" label={t('common.close')} onPress={onClose} />
    </View>
  );

  return (
    <Overlay onClose={onClose}>
      <Animated.View entering={FadeIn.duration(180)} style={styles.backdrop}>
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <BottomSheet
        // As one accessibility element, the sheet would hide its controls from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={Handle}
        enablePanDownToClose
        enableDynamicSizing={!isFullHeight}
        enableContentPanningGesture={!isFullHeight}
        snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
        topInset={topInset}
        onClose={onClose}
        style={styles.sheet}
      >
        {isFullHeight ? (
          <KeyboardAvoidingView
            role="dialog"
            aria-label={title}
            behavior="padding"
            keyboardVerticalOffset={topInset + HANDLE_HEIGHT + 2 * HANDLE_MARGIN}
            // The sheet has no height until it is measured, and an unbounded list renders every row.
            style={[styles.fill, { maxHeight: height }]}
          >
            {titleRow}
            {children}
          </KeyboardAvoidingView>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View role="dialog" aria-label={title}>
              {titleRow}
              <View style={[styles.content, { paddingBottom: Math.max(bottom, SPACING.lg) }]}>
                {children}
              </View>
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Overlay>
  );
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.raised,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: HANDLE_HEIGHT,
    marginVertical: HANDLE_MARGIN,
    borderRadius: 2,
    backgroundColor: colors.divider,
  },
  fill: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  content: { paddingHorizontal: SPACING.lg },
}));
