import { useNavigation } from '@react-navigation/native';

import { useIsPro } from './useIsPro';
import type { ProFeature } from '@/types/navigation';

/** Returns a function that runs `action` for a Pro runner, and opens the paywall for a free one. */
export function useProGate(feature?: ProFeature): (action: () => void) => void {
  const isPro = useIsPro();
  const navigation = useNavigation();
  return (action) => (isPro ? action() : navigation.navigate('Paywall', { feature }));
}
