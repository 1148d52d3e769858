import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Flavor } from '../domain/flavor';

export type TabParams = {
  Catalog: undefined;
  /** `tab` can come from a deep link, so the screen validates it. */
  Collection: { tab?: string } | undefined;
  Charts: undefined;
  Tiers: undefined;
  More: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Introduction: undefined;
  FlavorDetail: { flavorId: string; scannedCode?: string; isRating?: boolean };
  FlavorOfTheDay: undefined;
  Scanner: undefined;
  AssignBarcode: { code: string };
  /** Edits `flavorId`, or creates a flavor that starts with `name` and gets `barcode`. */
  CustomFlavor: { flavorId?: string; name?: string; barcode?: string } | undefined;
  RandomPick: undefined;
  SamplerBox: { boxId: string };
  Card: { cardId: string };
  TierEditor: { tierListId: string };
  TierExport: { tierListId: string };
  SharedTierList: { slug: string };
  TasteProfile: undefined;
  Sync: undefined;
  Backup: undefined;
  About: undefined;
};

type RouteParams = StackParams & TabParams;

export interface ScreenProps<Name extends keyof RouteParams> {
  route: RouteProp<RouteParams, Name>;
}

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

export function useOpenFlavor() {
  const navigation = useAppNavigation();
  return (flavor: Pick<Flavor, 'id'>) => {
    // The second press of a double tap arrives after the first one has pushed a screen.
    if (navigation.isFocused()) navigation.push('FlavorDetail', { flavorId: flavor.id });
  };
}
