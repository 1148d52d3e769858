import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TierBadge } from '../../components/Badges';
import { Panel } from '../../components/Panel';
import { getTierForScore } from '../../domain/tier';
import { useFormatter } from '../../i18n/hooks';
import { useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

interface FigurePanelProps {
  title: string;
  figure: string;
  /** The accessibility label of the whole panel. */
  label: string;
  footnote?: string;
  /** Shown beside the figure. */
  children: ReactNode;
}

/** One of the panels that share a row on Flavor Detail. */
export function FigurePanel({ title, figure, label, footnote, children }: FigurePanelProps) {
  const styles = useIsLargeText() ? stackedStyles : rowStyles;
  return (
    <Panel accessible aria-label={label} style={styles.panel}>
      <AppText variant="secondary">{title}</AppText>
      <View style={rowStyles.figure}>
        <AppText variant="title">{figure}</AppText>
        {children}
      </View>
      {footnote !== undefined && <AppText variant="secondary">{footnote}</AppText>}
    </Panel>
  );
}

export function ScorePanel({ score, triedAt }: { score: number | null; triedAt: number | null }) {
  const { t } = useTranslation();
  const { formatScore, formatDate } = useFormatter();
  const title = t('flavor.yourScore');
  const tier = score === null ? null : getTierForScore(score);
  const figure = score === null ? '–' : formatScore(score);
  const footnote =
    triedAt === null ? undefined : t('flavor.triedOn', { date: formatDate(triedAt) });
  const summary = tier === null ? t('flavor.notRated') : `${figure}, ${t('flavor.tier', { tier })}`;
  const label = [`${title} ${summary}`, footnote].filter(Boolean).join(', ');
  return (
    <FigurePanel title={title} figure={figure} label={label} footnote={footnote}>
      {tier === null ? <AppText variant="secondary">{summary}</AppText> : <TierBadge tier={tier} />}
    </FigurePanel>
  );
}

const rowStyles = StyleSheet.create({
  panel: { flex: 1, gap: 0 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});

const stackedStyles = StyleSheet.create({ panel: { width: '100%' } });
