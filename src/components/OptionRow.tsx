import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { SPACING } from '../theme/tokens';

const INDICATORS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

interface OptionRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Without a role, the row is an action. */
  role?: 'radio' | 'checkbox';
  isChecked?: boolean;
  isDestructive?: boolean;
}

/** A choice or an action in a sheet. */
export function OptionRow({
  label,
  onPress,
  icon,
  role,
  isChecked,
  isDestructive,
}: OptionRowProps) {
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'secondaryText'} />}
      <AppText variant="label" color={isDestructive ? 'danger' : 'text'} style={styles.label}>
        {label}
      </AppText>
      {role && (
        <Icon
          name={INDICATORS[role][isChecked ? 'on' : 'off']}
          color={isChecked ? 'primary' : 'outline'}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1, fontSize: 16 },
});
