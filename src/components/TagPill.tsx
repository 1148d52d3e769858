import { Image } from 'expo-image';
import { View } from 'react-native';

import { AppText } from './AppText';
import { getTagLabel } from '../domain/flavor';
import { capitalize } from '../domain/text';
import { useLanguage } from '../i18n/hooks';
import { useFlavorIndex, useServices } from '../store/hooks';
import { createStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

/** The tag's icon from the catalog; nothing for a tag without one. */
export function TagIcon({ tagId, size = 18 }: { tagId: string; size?: number }) {
  const { api } = useServices();
  const iconUrl = useFlavorIndex().tagsById.get(tagId)?.iconUrl;
  if (!iconUrl) return null;
  return (
    <Image aria-hidden source={api.serverUrl + iconUrl} style={{ width: size, height: size }} />
  );
}

export function TagPill({ tagId }: { tagId: string }) {
  const styles = useStyles();
  const label = getTagLabel(useFlavorIndex().tagsById, tagId, useLanguage());
  return (
    <View style={styles.pill}>
      <TagIcon tagId={tagId} />
      <AppText variant="label" style={styles.label}>
        {capitalize(label)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    minHeight: 34,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  label: { flexShrink: 1, fontSize: 14 },
}));
