import { useAppNavigation } from '../navigation/routes';

/** Replaces the screens above the scanner with the flavor, so that Back scans the next drink. */
export function useOpenAssignedFlavor() {
  const navigation = useAppNavigation();
  return (flavorId: string, scannedCode: string) => {
    navigation.popTo('Scanner');
    navigation.push('FlavorDetail', { flavorId, scannedCode });
  };
}
