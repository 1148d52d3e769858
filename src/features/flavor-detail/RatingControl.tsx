import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { LEVELS, type Rating } from '../../domain/rating';
import { createStyles, useIsLargeText } from '../../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';

type Choice = NonNullable<Rating[keyof Rating]>;

const THUMBS = ['down', 'up'] as const;

interface RatingControlProps {
  component: keyof Rating;
  selectedChoice: Choice | null;
  onChange: (choice: Choice | null) => void;
}

function ChoiceContent({ choice, isSelected }: { choice: Choice; isSelected: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'secondaryText';
  if (choice === 'up' || choice === 'down') {
    return <Icon name={isSelected ? `thumb-${choice}` : `thumb-${choice}-outline`} color={color} />;
  }
  return (
    <>
      {isSelected && <Icon name="check" size={16} color={color} />}
      <AppText variant="badge" color={color} isCentered style={styles.levelLabel}>
        {t(`rating.choice.${choice}`)}
      </AppText>
    </>
  );
}

/** Two thumbs or a three-step scale. Pressing the selected choice clears it. */
export function RatingControl({ component, selectedChoice, onChange }: RatingControlProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isScale = component === 'sweet' || component === 'sour';
  const title = t(`rating.component.${component}`);
  return (
    <View style={isScale ? styles.scale : styles.thumbs}>
      <AppText variant="item" style={styles.title}>
        {title}
      </AppText>
      <View role="radiogroup" style={[styles.track, isScale && isLargeText && styles.stacked]}>
        {(isScale ? LEVELS : THUMBS).map((choice) => {
          const isSelected = choice === selectedChoice;
          return (
            <Touchable
              key={choice}
              role="radio"
              label={`${title}: ${t(`rating.choice.${choice}`)}`}
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? null : choice)}
              style={[
                styles.choice,
                !isScale && styles.thumb,
                isScale && !isLargeText && styles.level,
                isSelected && styles.selected,
              ]}
            >
              <ChoiceContent choice={choice} isSelected={isSelected} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  thumbs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  scale: { gap: 6 },
  title: { fontSize: 16 },
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.control + 3,
    backgroundColor: colors.surface,
  },
  stacked: { flexDirection: 'column' },
  choice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  thumb: { width: 72 },
  level: { flexGrow: 1, flexShrink: 1 },
  levelLabel: { flexShrink: 1, fontSize: 14, fontWeight: '500' },
  selected: { backgroundColor: colors.primary },
}));
