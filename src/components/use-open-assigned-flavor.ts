import { useAppNavigation } from '../navigation/routes';

/** Replaces the screens above the scanner with the flavor, so that Back scans the next drink. */
export function useOpenAssignedFlavor() {
  const navigation = useAppNavigation();
  return (flavorId: string, scannedCode: string) => {
    if (navigation.getState().routes.some((route) => route.name === 'Scanner')) {
      navigation.popTo('Scanner');
      navigation.push('FlavorDetail', { flavorId, scannedCode });
    } else {
      // After a deep link, `popTo` would open a scanner and prompt for the camera.
      navigation.replace('FlavorDetail', { flavorId, scannedCode });
    }
  };
}
