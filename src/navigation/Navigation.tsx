import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { createLinking } from './linking';
import type { StackParams } from './routes';
import { Tabs } from './Tabs';
import { OverlayProvider } from '../components/Overlay';
import { StorageAlerts } from '../components/StorageAlerts';
import { ToastHost } from '../components/ToastHost';
import { BackupScreen } from '../features/backup/BackupScreen';
import { CardScreen } from '../features/collection/CardScreen';
import { CardUnlockHost } from '../features/collection/CardUnlockHost';
import { RandomPickScreen } from '../features/collection/RandomPickScreen';
import { SamplerBoxScreen } from '../features/collection/SamplerBoxScreen';
import { CustomFlavorScreen } from '../features/custom-flavor/CustomFlavorScreen';
import { FlavorDetailScreen } from '../features/flavor-detail/FlavorDetailScreen';
import { FlavorOfTheDayScreen } from '../features/flavor-detail/FlavorOfTheDayScreen';
import { IntroductionScreen } from '../features/introduction/Introduction';
import { AboutScreen } from '../features/more/AboutScreen';
import { AssignBarcodeScreen } from '../features/scanner/AssignBarcodeScreen';
import { ScannerScreen } from '../features/scanner/ScannerScreen';
import { SyncScreen } from '../features/sync/SyncScreen';
import { TasteProfileScreen } from '../features/taste-profile/TasteProfileScreen';
import { SharedTierListScreen } from '../features/tiers/sharing/SharedTierListScreen';
import { TierExportScreen } from '../features/tiers/sharing/TierExportScreen';
import { TierEditorScreen } from '../features/tiers/TierEditorScreen';
import { useServices } from '../store/hooks';
import { useColors, useScheme } from '../theme/theme';

const Stack = createNativeStackNavigator<StackParams>();

/** `getComponent` defers a screen's modules until it first opens. */
function RootStack() {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, freezeOnBlur: true, animation }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Introduction" getComponent={() => IntroductionScreen} />
      <Stack.Screen name="FlavorDetail" getComponent={() => FlavorDetailScreen} />
      <Stack.Screen name="FlavorOfTheDay" getComponent={() => FlavorOfTheDayScreen} />
      <Stack.Screen
        name="Scanner"
        getComponent={() => ScannerScreen}
        // A frozen screen could not unmount its camera.
        options={{ freezeOnBlur: false }}
      />
      <Stack.Screen name="AssignBarcode" getComponent={() => AssignBarcodeScreen} />
      <Stack.Screen name="CustomFlavor" getComponent={() => CustomFlavorScreen} />
      <Stack.Screen name="RandomPick" getComponent={() => RandomPickScreen} />
      <Stack.Screen name="SamplerBox" getComponent={() => SamplerBoxScreen} />
      <Stack.Screen name="Card" getComponent={() => CardScreen} />
      <Stack.Screen name="TierEditor" getComponent={() => TierEditorScreen} />
      <Stack.Screen name="TierExport" getComponent={() => TierExportScreen} />
      <Stack.Screen name="SharedTierList" getComponent={() => SharedTierListScreen} />
      <Stack.Screen name="TasteProfile" getComponent={() => TasteProfileScreen} />
      <Stack.Screen name="Sync" getComponent={() => SyncScreen} />
      <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
    </Stack.Navigator>
  );
}

export function Navigation() {
  const { api, device } = useServices();
  const colors = useColors();
  const baseTheme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      linking={{ ...createLinking(api.serverUrl), getInitialURL: device.takeInitialUrl }}
      onReady={device.hideSplashScreen}
    >
      <OverlayProvider topLayer={<ToastHost />}>
        <RootStack />
        <CardUnlockHost />
        <StorageAlerts />
      </OverlayProvider>
    </NavigationContainer>
  );
}
