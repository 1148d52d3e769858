import { View, type ViewProps } from 'react-native';

import { createStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

/** A tinted, rounded container. */
export function Panel({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.panel, style]} />;
}

const useStyles = createStyles((colors) => ({
  panel: {
    gap: SPACING.xs,
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
