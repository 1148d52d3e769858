import { useFlavorIndex, useFlavorStates } from './hooks';
import { getRatedFlavors } from '../domain/recommendations';

export function useRatedFlavors() {
  const { flavorsById } = useFlavorIndex();
  const states = useFlavorStates();
  return getRatedFlavors(flavorsById, states);
}
