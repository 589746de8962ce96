import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

export const headerStyles = StyleSheet.create({
  screen: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  /** Two ends of a row. The second wraps below the first where both do not fit. */
  section: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
