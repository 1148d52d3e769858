import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { TagIcon } from '../../components/TagPill';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { createStyles } from '../../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';

interface TagChipProps extends TouchableProps {
  tagId: string;
  text: string;
  isSelected: boolean;
  /** Follows the text while the tag is selected. */
  selectedIcon: IconName;
}

export function TagChip({
  tagId,
  text,
  isSelected,
  selectedIcon,
  ...touchableProps
}: TagChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimaryContainer' : 'text';
  return (
    <Touchable {...touchableProps} style={styles.target}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        <TagIcon tagId={tagId} />
        <AppText variant="label" color={color} style={styles.text}>
          {text}
        </AppText>
        {isSelected && <Icon name={selectedIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { maxWidth: '100%', minHeight: TOUCH_TARGET, paddingVertical: SPACING.xs },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer },
  text: { flexShrink: 1, fontSize: 14 },
}));
