import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { MAX_PHOTO_COUNT, type PhotoInput } from '../../domain/custom-flavor';
import { useServices } from '../../store/hooks';
import { createStyles, useColors } from '../../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';

interface PhotoTilesProps {
  photos: PhotoInput[];
  isAdding: boolean;
  onAdd: () => void;
  onRemove: (photo: PhotoInput) => void;
}

/** One square per photo, and an Add button that spans the squares that are still free. */
export function PhotoTiles({ photos, isAdding, onAdd, onRemove }: PhotoTilesProps) {
  const { t } = useTranslation();
  const photoStore = useServices().photos;
  const colors = useColors();
  const styles = useStyles();
  const freeCount = MAX_PHOTO_COUNT - photos.length;
  const getUri = ({ fileName, base64 }: PhotoInput) =>
    base64 === null ? photoStore.getUri(fileName) : `data:image/jpeg;base64,${base64}`;

  return (
    <View style={styles.row}>
      {photos.map((photo, index) => (
        <View key={photo.fileName} style={styles.photo}>
          {/* Shows through if the file is on another of the user's devices. */}
          <Icon name="image-outline" size={32} color="outline" />
          <Image
            aria-hidden
            source={getUri(photo)}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
          <Touchable
            label={t('customFlavor.removePhoto', { position: index + 1 })}
            disabled={isAdding}
            onPress={() => onRemove(photo)}
            style={styles.remove}
          >
            <View style={styles.removeBadge}>
              <Icon name="close" size={18} />
            </View>
          </Touchable>
        </View>
      ))}
      {freeCount > 0 && (
        <View style={{ flex: freeCount }}>
          <Touchable
            label={t('customFlavor.addPhoto')}
            disabled={isAdding}
            aria-busy={isAdding}
            onPress={onAdd}
            style={styles.add}
          >
            {isAdding ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon name="camera-plus-outline" size={28} color="primary" />
            )}
            <AppText variant="badge" color="primary" isCentered maxFontSizeMultiplier={1.3}>
              {t('customFlavor.addPhoto')}
            </AppText>
          </Touchable>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { height: 108, flexDirection: 'row', gap: SPACING.sm },
  photo: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeBadge: { padding: 5, borderRadius: RADIUS.pill, backgroundColor: colors.background },
  add: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
