import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import type { Stamp } from '../domain/records/stored-record';
import { useFormatter } from '../i18n/hooks';
import { useRuntime } from '../store/hooks';
import { createStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

interface VersionChoiceProps {
  version: Stamp;
  onKeep: () => void;
  children: ReactNode;
}

/** One of the concurrent versions of a field: its origin, its content and a button to keep it. */
export function VersionChoice({ version, onKeep, children }: VersionChoiceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLocal = version.replicaId === useRuntime().records.replicaId;
  const origin = isLocal ? t('sync.conflict.thisDevice') : t('sync.conflict.otherDevice');
  const time = useFormatter().formatDateTime(version.updatedAt);
  return (
    <View style={styles.card}>
      <View accessible style={styles.origin}>
        <Icon name={isLocal ? 'cellphone' : 'cloud-outline'} size={16} color="secondaryText" />
        <AppText variant="badge">{origin}</AppText>
        <AppText variant="secondary">{time}</AppText>
      </View>
      {children}
      <Button
        isCompact
        variant="tonal"
        label={t('sync.conflict.keep')}
        accessibilityLabel={`${t('sync.conflict.keep')}: ${origin}, ${time}`}
        onPress={onKeep}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.control,
    backgroundColor: colors.raised,
  },
  origin: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
}));
