import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { CatalogScreen } from '../features/catalog/CatalogScreen';
import { ChartsScreen } from '../features/charts/ChartsScreen';
import { CollectionScreen } from '../features/collection/CollectionScreen';
import { Introduction } from '../features/introduction/Introduction';
import { MoreScreen } from '../features/more/MoreScreen';
import { TiersScreen } from '../features/tiers/TiersScreen';
import { useDeviceValue } from '../store/hooks';
import { INTRODUCTION_SEEN } from '../store/preferences';

const Tab = createBottomTabNavigator<TabParams>();

/** The five tabs, or the introduction until it has been seen. */
export function Tabs() {
  const [isIntroductionSeen, setIntroductionSeen] = useDeviceValue(INTRODUCTION_SEEN);
  if (!isIntroductionSeen) return <Introduction onFinish={() => setIntroductionSeen(true)} />;
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="Catalog" getComponent={() => CatalogScreen} />
      <Tab.Screen name="Collection" getComponent={() => CollectionScreen} />
      <Tab.Screen name="Charts" getComponent={() => ChartsScreen} />
      <Tab.Screen name="Tiers" getComponent={() => TiersScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
}
