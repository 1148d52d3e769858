import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { createStyles } from '../theme/theme';
import { SPACING, TOUCH_TARGET } from '../theme/tokens';

/** How much of the preceding tab stays visible when the selected tab scrolls into view. */
const SCROLL_MARGIN = 96;

interface TopTabsProps<Key extends string> {
  tabs: { key: Key; label: string }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

export function TopTabs<Key extends string>({ tabs, selectedKey, onSelect }: TopTabsProps<Key>) {
  const styles = useStyles();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isMotionReduced = useReducedMotion();
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = offsets[selectedKey] ?? 0;

  useEffect(() => {
    const x = Math.max(0, selectedOffset - SCROLL_MARGIN);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {tabs.map(({ key, label }) => (
        <Touchable
          key={key}
          role="tab"
          label={label}
          aria-selected={key === selectedKey}
          onPress={() => onSelect(key)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((previous) => ({ ...previous, [key]: layout.x }))
          }
          style={styles.tab}
        >
          <AppText variant="label" color={key === selectedKey ? 'primary' : 'secondaryText'}>
            {label}
          </AppText>
          {key === selectedKey && <View style={styles.underline} />}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { paddingHorizontal: SPACING.xs },
  tab: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACING.md },
  underline: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: 0,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
}));
