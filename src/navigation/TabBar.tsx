import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabParams } from './routes';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

const TABS = {
  Catalog: { labelKey: 'catalog', icon: 'view-grid' },
  Collection: { labelKey: 'collection', icon: 'cards' },
  Charts: { labelKey: 'charts', icon: 'trophy' },
  Tiers: { labelKey: 'tiers', icon: 'view-agenda' },
  More: { labelKey: 'more', icon: 'dots-horizontal-circle' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { labelKey, icon } = TABS[route.name as keyof TabParams];
        const label = t(`common.tabs.${labelKey}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondaryText';

        function selectTab() {
          // `useScrollToTop` listens for this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            </View>
            <AppText
              variant="caption"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.1}
              style={isSelected && styles.selectedLabel}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: 6 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  selectedLabel: { fontWeight: '700' },
}));
