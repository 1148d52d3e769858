import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrowseCatalogButton } from './BrowseCatalogButton';
import { useFullCardWidth } from './cards/card-layout';
import { CardFace } from './cards/CardFace';
import { Glow } from './cards/CardGraphics';
import { LockedCard } from './cards/LockedCard';
import { Shine } from './cards/Shine';
import { useGoalText } from './cards/use-goal-text';
import { CatalogFallbackScreen } from './CatalogFallback';
import { CardUnlockOverlay } from './unlock/CardUnlockOverlay';
import { useCardEntries } from './use-collection';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BottomBar, Screen, StackHeader } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { CardEntry } from '../../domain/cards';
import { useFormatter } from '../../i18n/hooks';
import { useOpenFlavor, type ScreenProps } from '../../navigation/routes';
import { RARITY_COLORS } from '../../theme/card-colors';
import { SPACING } from '../../theme/tokens';

/** Lets the screen transition end first. */
const SHINE_DELAY_MS = 400;

function UnlockedCardView({ entry, unlockedAt }: { entry: CardEntry; unlockedAt: number }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const openFlavor = useOpenFlavor();
  const getGoalText = useGoalText();
  const width = useFullCardWidth();
  const [isReplaying, setIsReplaying] = useState(false);
  const { card } = entry;
  const { flavorId } = card;

  return (
    <Screen>
      <StackHeader title={t('cards.title')} />
      <ScrollContent contentContainerStyle={styles.content}>
        <View>
          <Glow color={RARITY_COLORS[card.rarity].accent} opacity={0.7} style={styles.glow} />
          <CardFace
            card={card}
            width={width}
            cover={<Shine width={width} delayMs={SHINE_DELAY_MS} />}
          />
        </View>
        <View style={styles.caption}>
          <AppText variant="item" isCentered>
            {getGoalText(entry)}
          </AppText>
          <AppText variant="secondary" isCentered>
            {t('cards.unlockedOn', { date: formatDate(unlockedAt) })}
          </AppText>
        </View>
      </ScrollContent>
      <BottomBar>
        {flavorId !== null && (
          <Button
            variant="tonal"
            label={t('cards.viewFlavor')}
            onPress={() => openFlavor({ id: flavorId })}
          />
        )}
        <Button icon="replay" label={t('cards.replay')} onPress={() => setIsReplaying(true)} />
      </BottomBar>
      {isReplaying && (
        <CardUnlockOverlay entries={[entry]} isReplay onClose={() => setIsReplaying(false)} />
      )}
    </Screen>
  );
}

function LockedCardView({ entry }: { entry: CardEntry }) {
  const { t } = useTranslation();
  const openFlavor = useOpenFlavor();
  const width = useFullCardWidth();
  const { goal } = entry;

  return (
    <Screen>
      <StackHeader title={t('cards.locked')} />
      <ScrollContent contentContainerStyle={styles.content}>
        <View>
          <LockedCard entry={entry} width={width} />
        </View>
        <AppText color="secondaryText" isCentered>
          {t('cards.lockedHint')}
        </AppText>
      </ScrollContent>
      <BottomBar>
        {goal.scope === 'flavor' ? (
          <Button label={t('cards.viewFlavor')} onPress={() => openFlavor({ id: goal.flavorId })} />
        ) : (
          <BrowseCatalogButton />
        )}
      </BottomBar>
    </Screen>
  );
}

export function CardScreen({ route }: ScreenProps<'Card'>) {
  const { t } = useTranslation();
  const entry = useCardEntries().find(({ card }) => card.id === route.params.cardId);
  if (!entry) return <CatalogFallbackScreen illustration="cards" title={t('cards.missing')} />;
  if (entry.unlockedAt === null) return <LockedCardView entry={entry} />;
  return <UnlockedCardView entry={entry} unlockedAt={entry.unlockedAt} />;
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xl, overflow: 'hidden' },
  glow: { top: '-22%', bottom: '-22%', left: '-45%', right: '-45%' },
  caption: { gap: 2 },
});
