import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { createStyles, useColors } from '../../../theme/theme';
import { RADIUS, SPACING } from '../../../theme/tokens';

interface TierImagePreviewProps {
  /** Undefined while the image is being rendered. */
  uri: string | undefined;
  label: string;
  aspectRatio: number;
  /** Fills the width and scrolls, instead of shrinking to the available height. */
  isScrollable: boolean;
}

export function TierImagePreview({ uri, label, aspectRatio, isScrollable }: TierImagePreviewProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const dimensions = useWindowDimensions();
  const [viewportHeight, setViewportHeight] = useState(dimensions.height);

  const maxWidth = dimensions.width - 2 * SPACING.lg;
  const maxHeight = viewportHeight - 2 * SPACING.md;
  const width = isScrollable ? maxWidth : Math.min(maxWidth, maxHeight * aspectRatio);
  const height = width / aspectRatio;

  return (
    <ScrollView
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      {uri === undefined ? (
        <View
          accessible
          role="progressbar"
          aria-label={t('tierSharing.image.rendering')}
          style={[styles.page, styles.placeholder, { width, height: Math.min(height, maxHeight) }]}
        >
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText variant="secondary" isCentered>
            {t('tierSharing.image.rendering')}
          </AppText>
        </View>
      ) : (
        <View accessible role="img" aria-label={label} style={styles.page}>
          <Image aria-hidden source={uri} cachePolicy="none" style={{ width, height }} />
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  viewport: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.sm },
  page: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
}));
