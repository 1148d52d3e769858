import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardReveal } from './CardReveal';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Overlay } from '../../../components/Overlay';
import type { CardEntry } from '../../../domain/cards';
import { ColorSchemeContext, createStyles } from '../../../theme/theme';
import { SPACING, TOUCH_TARGET } from '../../../theme/tokens';

/** The space above and below the card, as a fraction of the window's height. */
const GAP_RATIO = 0.028;

interface CardUnlockOverlayProps {
  /** Presented one after another. Entries can be appended while the overlay is open. */
  entries: readonly CardEntry[];
  /** The card is already in the collection. */
  isReplay?: boolean;
  onClose: () => void;
}

function UnlockSequence({ entries, isReplay = false, onClose }: CardUnlockOverlayProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [index, setIndex] = useState(0);
  const entry = entries[index]!;
  const isLast = index === entries.length - 1;
  const title = t(isReplay ? 'cards.yourCard' : 'cards.newCard');

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      entering={FadeIn.duration(200).reduceMotion(ReduceMotion.Never)}
      style={styles.stage}
    >
      <StatusBar style="light" />
      <ScrollView
        key={entry.card.id}
        indicatorStyle="white"
        contentContainerStyle={[
          styles.content,
          { paddingTop: top + TOUCH_TARGET, gap: height * GAP_RATIO },
        ]}
      >
        {entries.length > 1 && (
          <View style={[styles.topBar, { top }]}>
            <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={1.5}>
              {t('cards.progress', { currentCount: index + 1, targetCount: entries.length })}
            </AppText>
            {!isLast && (
              <Button variant="text" isCompact label={t('cards.skip')} onPress={onClose} />
            )}
          </View>
        )}
        <CardReveal entry={entry} title={title} />
      </ScrollView>
      <Button
        label={t(isReplay ? 'common.done' : 'cards.addToCollection')}
        onPress={isLast ? onClose : () => setIndex(index + 1)}
        style={[styles.button, { marginBottom: Math.max(bottom, SPACING.lg) }]}
      />
    </Animated.View>
  );
}

export function CardUnlockOverlay(props: CardUnlockOverlayProps) {
  return (
    <Overlay onClose={props.onClose}>
      <ColorSchemeContext value="dark">
        <UnlockSequence {...props} />
      </ColorSchemeContext>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { flex: 1, backgroundColor: colors.background },
  topBar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.xs,
    zIndex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    overflow: 'hidden',
  },
  button: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
}));
