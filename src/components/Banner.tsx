import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './use-announcement';
import { createStyles } from '../theme/theme';
import { SPACING } from '../theme/tokens';

export function Banner({ icon, message }: { icon: IconName; message: string }) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.banner}>
      <Icon name={icon} size={18} color="onWarning" />
      <AppText variant="badge" color="onWarning" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.warning,
  },
  message: { flex: 1, fontWeight: '500' },
}));
