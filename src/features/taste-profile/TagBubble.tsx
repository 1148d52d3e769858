import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { TagIcon } from '../../components/TagPill';
import { useFlavorIndex } from '../../store/hooks';
import { useColors, useScheme } from '../../theme/theme';
import { getTileColor, RADIUS } from '../../theme/tokens';

/** A tag that the user typed has no color of its own. */
export function useTagColor(tagId: string | undefined): string {
  const colors = useColors();
  return useFlavorIndex().tagsById.get(tagId ?? '')?.color ?? colors.primary;
}

/** Decorative: the tag's icon on a disc of its color. */
export function TagBubble({ tagId, size }: { tagId: string; size: number }) {
  const backgroundColor = getTileColor(useTagColor(tagId), useScheme());
  const hasIcon = Boolean(useFlavorIndex().tagsById.get(tagId)?.iconUrl);
  return (
    <View aria-hidden style={[styles.bubble, { width: size, height: size, backgroundColor }]}>
      {hasIcon ? (
        <TagIcon tagId={tagId} size={size * 0.64} />
      ) : (
        <Icon name="tag" size={size * 0.45} color="secondaryText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
