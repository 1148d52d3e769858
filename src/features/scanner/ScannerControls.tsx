import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../navigation/routes';
import { useColors } from '../../theme/theme';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';

interface ScannerHeaderProps {
  hasTorch: boolean;
  isTorchOn: boolean;
  onTorchChange: (isTorchOn: boolean) => void;
}

export function ScannerHeader({ hasTorch, isTorchOn, onTorchChange }: ScannerHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + SPACING.xs }]}>
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={navigation.goBack}
        style={{ backgroundColor: colors.raised }}
      />
      <AppText
        variant="section"
        role="heading"
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {t('scanner.title')}
      </AppText>
      <View style={styles.torch}>
        {hasTorch && (
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            color={isTorchOn ? 'onAccent' : 'text'}
            role="switch"
            aria-checked={isTorchOn}
            label={t('scanner.torch')}
            onPress={() => onTorchChange(!isTorchOn)}
            style={{ backgroundColor: isTorchOn ? colors.score : colors.raised }}
          />
        )}
      </View>
    </View>
  );
}

interface ManualEntryBarProps {
  onTypeCode: () => void;
  onSearch: () => void;
}

export function ManualEntryBar({ onTypeCode, onSearch }: ManualEntryBarProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, SPACING.lg) }]}>
      <Button
        icon="dialpad"
        variant="tonal"
        label={t('scanner.typeCode')}
        onPress={onTypeCode}
        style={styles.action}
      />
      <Button
        icon="magnify"
        variant="tonal"
        label={t('scanner.search')}
        onPress={onSearch}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    // Above the viewfinder's dimming shadow.
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  title: { flex: 1 },
  torch: { width: TOUCH_TARGET },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  action: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
