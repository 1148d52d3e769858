import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { THUMBNAIL_SIZE } from './FlavorImage';
import { createStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

/** The container of a loading state, which screen readers read as one element. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-busy aria-label={t('common.loading')}>
      {children}
    </View>
  );
}

export function SkeletonBlock({ style }: { style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return <View style={[styles.block, style]} />;
}

/** Placeholders with the geometry of `FlavorRow`. */
export function SkeletonRows({ rowCount = 8 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock style={styles.thumbnail} />
          <View style={styles.lines}>
            <SkeletonBlock style={styles.title} />
            <SkeletonBlock style={styles.subtitle} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  block: { borderRadius: RADIUS.control, backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  lines: { flex: 1, gap: SPACING.sm },
  title: { width: '55%', height: 14 },
  subtitle: { width: '35%', height: 12 },
}));
