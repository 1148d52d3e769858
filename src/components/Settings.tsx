import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { createStyles, useColors } from '../theme/theme';
import { COLORS, RADIUS, SPACING } from '../theme/tokens';

export function SettingsGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

interface RowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
}

function Row({
  icon,
  title,
  subtitle,
  isDestructive = false,
  accessory,
  ...touchableProps
}: RowProps & Omit<TouchableProps, 'label'> & { accessory: ReactNode }) {
  const styles = useStyles();
  const label = subtitle === undefined ? title : `${title}, ${subtitle}`;
  return (
    <Touchable {...touchableProps} label={label} style={styles.row}>
      <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />
      <View style={styles.text}>
        <AppText variant="label" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {accessory}
    </Touchable>
  );
}

export function SettingsRow(props: RowProps & { onPress: () => void; disabled?: boolean }) {
  return <Row {...props} accessory={<Icon name="chevron-right" size={20} color="outline" />} />;
}

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View aria-hidden style={styles.switch}>
          <Switch
            value={isOn}
            thumbColor={COLORS.light.background}
            trackColor={{ true: COLORS.light.primary, false: colors.outline }}
            ios_backgroundColor={colors.outline}
          />
        </View>
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  group: {
    borderRadius: RADIUS.card,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.surface,
  },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, gap: 1 },
  switch: { pointerEvents: 'none' },
}));
