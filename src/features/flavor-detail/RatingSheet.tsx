import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RatingControl } from './RatingControl';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressRing } from '../../components/Progress';
import { Sheet } from '../../components/Sheet';
import { useAnnouncement } from '../../components/use-announcement';
import type { Flavor } from '../../domain/flavor';
import { calculateScore, EMPTY_RATING, MAX_SCORE } from '../../domain/rating';
import { useFormatter } from '../../i18n/hooks';
import { offerUndo, removeRating, saveRating } from '../../store/flavor-actions';
import { useFlavorState, useRuntime } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';

const COMPONENTS = ['taste', 'aroma', 'value', 'sweet', 'sour'] as const;

function ScorePreview({ flavorName, score }: { flavorName: string; score: number | null }) {
  const { t } = useTranslation();
  const { formatScore } = useFormatter();
  const figure = score === null ? '–' : formatScore(score);
  const label = score === null ? t('rating.noScore') : t('rating.score', { score: figure });
  useAnnouncement(label);
  return (
    <View style={styles.header}>
      <View accessible aria-label={label}>
        <ProgressRing size={68} color="score" fraction={(score ?? 0) / MAX_SCORE}>
          <AppText variant="heading" maxFontSizeMultiplier={1.2}>
            {figure}
          </AppText>
        </ProgressRing>
      </View>
      <View style={styles.headerText}>
        <AppText variant="section" role="heading" numberOfLines={2}>
          {flavorName}
        </AppText>
        <AppText variant="secondary">{t('rating.hint')}</AppText>
      </View>
    </View>
  );
}

export function RatingSheet({ flavor, onClose }: { flavor: Flavor; onClose: () => void }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { device } = runtime.services;
  const savedRating = useFlavorState(flavor.id).rating;
  const [rating, setRating] = useState(savedRating ?? EMPTY_RATING);
  const score = calculateScore(rating);

  function saveAndClose() {
    device.playHaptic('success');
    onClose();
    saveRating(runtime, flavor.id, rating);
  }

  function removeAndClose() {
    onClose();
    offerUndo(runtime, t('rating.removed'), removeRating(runtime, flavor.id));
  }

  return (
    <Sheet
      title={t('flavor.rate')}
      header={<ScorePreview flavorName={flavor.name} score={score} />}
      onClose={onClose}
    >
      <View style={styles.controls}>
        {COMPONENTS.map((component) => (
          <RatingControl
            key={component}
            component={component}
            selectedChoice={rating[component]}
            onChange={(choice) => {
              device.playHaptic('selection');
              setRating((current) => ({ ...current, [component]: choice }));
            }}
          />
        ))}
      </View>
      <Button label={t('rating.save')} isDisabled={score === null} onPress={saveAndClose} />
      {savedRating !== null && (
        <Button variant="dangerText" label={t('rating.remove')} onPress={removeAndClose} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  headerText: { flex: 1, gap: 2 },
  controls: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: 20 },
});
