import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { TIER_IMAGE_FORMATS, type TierImageFormat } from '../../../domain/tier-image-layout';
import { createStyles } from '../../../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../theme/tokens';

const MAX_FONT_SCALE = 1.4;

interface FormatPickerProps {
  format: TierImageFormat;
  onChange: (format: TierImageFormat) => void;
}

export function FormatPicker({ format, onChange }: FormatPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('tierSharing.image.size')} style={styles.group}>
      {TIER_IMAGE_FORMATS.map((option) => {
        const isSelected = option === format;
        const name = t(`tierSharing.image.format.${option}`);
        const detail = t(`tierSharing.image.formatDetail.${option}`);
        const textProps = { isCentered: true, maxFontSizeMultiplier: MAX_FONT_SCALE };
        return (
          <Touchable
            key={option}
            role="radio"
            label={`${name}, ${detail}`}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <AppText variant="item" color={isSelected ? 'onPrimary' : 'text'} {...textProps}>
              {name}
            </AppText>
            <AppText
              variant="caption"
              color={isSelected ? 'onPrimary' : 'secondaryText'}
              {...textProps}
            >
              {detail}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: {
    flexDirection: 'row',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  option: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.primary },
}));
