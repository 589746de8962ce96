import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/shared/EmptyState';
import { colors, spacing } from '@/constants/theme';

interface FailureNoticeProps {
  cause: 'storage' | 'unknown';
  onRetry: () => void;
}

/** A whole screen that needs no navigator, since the navigator may be what failed. */
export function FailureNotice({ cause, onRetry }: FailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        color={colors.warning}
        title={t(`app.failure.${cause}.title`)}
        message={t(`app.failure.${cause}.message`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.lg },
});
