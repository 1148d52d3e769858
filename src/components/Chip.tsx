import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { createStyles } from '../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A menu chip opens a sheet; the other kinds hold their state themselves. */
  kind?: 'checkbox' | 'radio' | 'menu';
}

export function Chip({ label, isSelected, onPress, kind = 'checkbox' }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimaryContainer' : 'text';
  const accessibilityProps =
    kind === 'menu' ? { 'aria-selected': isSelected } : { role: kind, 'aria-checked': isSelected };
  return (
    <Touchable label={label} onPress={onPress} style={styles.target} {...accessibilityProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {isSelected && <Icon name="check" size={16} color={color} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
        {kind === 'menu' && <Icon name="chevron-down" size={18} color={color} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer },
  label: { fontSize: 14 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
