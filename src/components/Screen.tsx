import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useAppNavigation } from '../navigation/routes';
import { createStyles, useIsLargeText } from '../theme/theme';
import { SPACING } from '../theme/tokens';

interface ContainerProps {
  children?: ReactNode;
}

/** The root of a screen: the background, shrinking above the keyboard. */
export function Screen({ children }: ContainerProps) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** The tinted bar at the top of a tab, below the status bar. */
export function TopBar({ children }: ContainerProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.topBar, { paddingTop: top + SPACING.sm }]}>{children}</View>;
}

/** A tab's large title, for use inside `TopBar`. */
export function TabTitle({ title, detail }: { title: string; detail?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.tabTitle}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {detail !== undefined && <AppText variant="secondary">{detail}</AppText>}
    </View>
  );
}

/** The header of a pushed screen: Back, the title, then `children` as actions. */
export function StackHeader({ title, children }: ContainerProps & { title: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.stackHeader, { paddingTop: top + SPACING.xs }]}>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      <AppText
        variant="section"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.stackTitle}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** Equally wide main actions at the bottom of a pushed screen, above the home indicator. */
export function BottomBar({ children }: ContainerProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[
        styles.bottomBar,
        { paddingBottom: Math.max(bottom, SPACING.md) },
        !isLargeText && styles.bottomRow,
      ]}
    >
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={!isLargeText && styles.bottomAction}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  topBar: { backgroundColor: colors.surface },
  tabTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  stackHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  stackTitle: { flex: 1 },
  bottomBar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  bottomRow: { flexDirection: 'row', alignItems: 'center' },
  bottomAction: { flex: 1 },
}));
