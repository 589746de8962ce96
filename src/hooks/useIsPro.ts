import { useLocalQuery } from './useLocalQuery';
import { readIsPro } from '@/services/billing/readIsPro';

export function useIsPro(): boolean {
  return useLocalQuery(['isPro'], readIsPro);
}
