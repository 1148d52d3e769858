import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FigurePanel } from './ScorePanel';
import { AppText } from '../../components/AppText';
import { useFormatter } from '../../i18n/hooks';
import type { Average } from '../../services/api/api';
import { subscribeToAverage } from '../../store/community/live-average';
import { useServices, useSettings } from '../../store/hooks';

function LiveAverage({ flavorId }: { flavorId: string }) {
  const { t } = useTranslation();
  const { formatScore } = useFormatter();
  const services = useServices();
  const [result, setResult] = useState<Average | null>(null);

  // useFocusEffect requires a stable callback; a new one would reopen the socket.
  useFocusEffect(
    useCallback(() => subscribeToAverage(services, flavorId, setResult), [services, flavorId]),
  );

  if (result === null || result.average === null) return null;
  const average = formatScore(result.average);
  const countText = t('community.ratingCount', { count: result.count });
  return (
    <FigurePanel
      title={t('community.title')}
      figure={average}
      label={`${t('community.averageLabel', { average })}, ${countText}`}
    >
      <AppText variant="secondary">{countText}</AppText>
    </FigurePanel>
  );
}

export function CommunityAverage({ flavorId }: { flavorId: string }) {
  const { community } = useSettings();
  return community ? <LiveAverage key={flavorId} flavorId={flavorId} /> : null;
}
