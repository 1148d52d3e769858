import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useAnnouncement } from '../../../components/use-announcement';
import { createStyles, useColors } from '../../../theme/theme';
import { RADIUS, SPACING } from '../../../theme/tokens';

interface ShareOptionProps {
  icon: IconName;
  label: string;
  hint: string;
  /** Replaces `hint` and is announced. */
  error?: string;
  isDestructive?: boolean;
  isDisabled: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function ShareOption({
  icon,
  label,
  hint,
  error,
  isDestructive = false,
  isDisabled,
  isBusy = false,
  onPress,
}: ShareOptionProps) {
  const colors = useColors();
  const styles = useStyles();
  useAnnouncement(isBusy ? hint : error);
  return (
    <Touchable
      label={`${label}, ${error ?? hint}`}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.icon, isDestructive && styles.destructiveIcon]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.onPrimaryContainer} />
        ) : (
          <Icon name={icon} color={isDestructive ? 'danger' : 'onPrimaryContainer'} />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="item" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        <AppText variant={error ? 'badge' : 'secondary'} color={error ? 'danger' : undefined}>
          {error ?? hint}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  icon: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryContainer,
  },
  destructiveIcon: { backgroundColor: colors.surface },
  text: { flex: 1, gap: 2 },
}));
