import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { ScoreBadge, StatusIcons } from './Badges';
import { FlavorImage } from './FlavorImage';
import { Touchable } from './Touchable';
import { useFlavorSummary } from './use-flavor-summary';
import type { Flavor } from '../domain/flavor';
import { createStyles, useIsLargeText } from '../theme/theme';
import { SPACING } from '../theme/tokens';

interface FlavorRowProps {
  flavor: Flavor;
  onPress: (flavor: Flavor) => void;
  leading?: ReactNode;
  /** Replaces the status icons and the score. */
  trailing?: ReactNode;
  /** What `leading` and `trailing` show, for the end of the accessibility label. */
  slotLabel?: string;
}

export const FlavorRow = memo(function FlavorRow({
  flavor,
  onPress,
  leading,
  trailing,
  slotLabel,
}: FlavorRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { state, score, marker, subtitle, label } = useFlavorSummary(flavor);
  return (
    <Touchable
      label={slotLabel === undefined ? label : `${label}, ${slotLabel}`}
      onPress={() => onPress(flavor)}
      style={styles.row}
    >
      {leading}
      <FlavorImage flavor={flavor} />
      <View style={isLargeText ? styles.stackedBody : styles.body}>
        <View style={!isLargeText && styles.text}>
          <AppText variant="item" numberOfLines={isLargeText ? 3 : 2}>
            {flavor.name}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {marker === null ? subtitle : `${subtitle} · ${marker}`}
          </AppText>
        </View>
        <View style={styles.trailing}>
          {trailing ?? (
            <>
              <StatusIcons state={state} />
              {score !== null && <ScoreBadge score={score} />}
            </>
          )}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedBody: { flex: 1, gap: SPACING.xs },
  text: { flex: 1, gap: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
