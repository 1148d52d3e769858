import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Illustration, type IllustrationName } from './Illustration';
import { createStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty or error state. Place it in a scrolling container, for small screens and large text. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Illustration name={illustration} size={72} />
      </View>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 40,
  },
  circle: {
    padding: 30,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  message: { maxWidth: 320 },
  actions: { gap: SPACING.xs, marginTop: SPACING.sm, maxWidth: '100%' },
}));
