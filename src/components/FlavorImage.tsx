import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { Category } from '../domain/catalog';
import type { Flavor } from '../domain/flavor';
import { getInitials } from '../domain/text';
import { useRuntime } from '../store/hooks';
import { useScheme } from '../theme/theme';
import { getTileColor, RADIUS } from '../theme/tokens';

export const THUMBNAIL_SIZE = 56;

export const CATEGORY_ICONS: Record<Category, IconName> = {
  energy: 'lightning-bolt',
  hydration: 'water',
  icedtea: 'leaf',
  vitamin: 'fruit-citrus',
  milkshake: 'cup',
  syrup: 'bottle-wine',
  booster: 'gamepad-variant',
};

interface FlavorImageProps {
  flavor: Pick<Flavor, 'name' | 'category' | 'color' | 'imageUrl' | 'photoFileNames'>;
  /** The tile's height, and its width unless `style` sets another. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A tinted tile with the flavor's picture or, without one, its category icon and initials. */
export function FlavorImage({ flavor, size = THUMBNAIL_SIZE, style }: FlavorImageProps) {
  const { catalog, services } = useRuntime();
  const { api, photos } = services;
  const backgroundColor = getTileColor(flavor.color, useScheme());
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const [photoFileName] = flavor.photoFileNames;
  const artworkUri = flavor.imageUrl === null ? null : api.serverUrl + flavor.imageUrl;
  const uri = photoFileName === undefined ? artworkUri : photos.getUri(photoFileName);

  // A successful catalog refresh shows that the connection is back.
  useEffect(() => {
    if (failedUri === null) return;
    return catalog.subscribe((state, previous) => {
      if (state.syncedAt !== previous.syncedAt) setFailedUri(null);
    });
  }, [catalog, failedUri]);

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor }, style]}>
      {uri === null || uri === failedUri ? (
        <>
          <Icon name={CATEGORY_ICONS[flavor.category]} size={size * 0.32} color="secondaryText" />
          <AppText
            variant="item"
            allowFontScaling={false}
            style={{ fontSize: size * 0.22, lineHeight: size * 0.28 }}
          >
            {getInitials(flavor.name)}
          </AppText>
        </>
      ) : (
        <Image
          source={uri}
          recyclingKey={uri}
          cachePolicy="memory-disk"
          contentFit={photoFileName === undefined ? 'contain' : 'cover'}
          onError={() => setFailedUri(uri)}
          style={photoFileName === undefined ? styles.artwork : styles.photo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
  artwork: { width: '94%', height: '94%' },
  photo: { width: '100%', height: '100%' },
});
