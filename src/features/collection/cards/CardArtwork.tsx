import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS } from '../../../components/FlavorImage';
import { Icon } from '../../../components/Icon';
import type { Flavor } from '../../../domain/flavor';
import { useServices } from '../../../store/hooks';
import { useColors } from '../../../theme/theme';

interface CardArtworkProps {
  /** Undefined for a card without a flavor. */
  flavor: Flavor | undefined;
  size: number;
  isSilhouette?: boolean;
}

/** The flavor's picture without a tile or, if there is none on this device, an icon. */
export function CardArtwork({ flavor, size, isSilhouette = false }: CardArtworkProps) {
  const { api } = useServices();
  const colors = useColors();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri = flavor?.imageUrl ? api.serverUrl + flavor.imageUrl : null;

  return (
    <View aria-hidden style={[styles.artwork, { height: size }, isSilhouette && styles.silhouette]}>
      {uri === null || uri === failedUri ? (
        <Icon
          name={flavor ? CATEGORY_ICONS[flavor.category] : 'trophy'}
          size={size * 0.55}
          color={isSilhouette ? 'outline' : 'text'}
        />
      ) : (
        <Image
          source={uri}
          recyclingKey={uri}
          cachePolicy="memory-disk"
          contentFit="contain"
          tintColor={isSilhouette ? colors.outline : undefined}
          onError={() => setFailedUri(uri)}
          style={{ width: size * 0.96, height: size * 0.96 }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center' },
  silhouette: { opacity: 0.38 },
});
