import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { spacing } from '@/constants/theme';
import { useCountdownSec } from '@/hooks/useCountdownSec';
import { useFormatter } from '@/hooks/useFormatter';

interface ResendCodeProps {
  resendAt: number;
  isSending: boolean;
  onResend: () => void;
}

export function ResendCode({ resendAt, isSending, onResend }: ResendCodeProps): ReactElement {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatter();
  const remainingSec = useCountdownSec(resendAt);
  const label =
    remainingSec > 0
      ? t('welcome.code.resendIn', { time: formatElapsedTime(remainingSec) })
      : t('welcome.code.resend');

  return (
    <View style={styles.resend}>
      <AppText variant="caption" align="center">
        {t('welcome.code.spamHint')}
      </AppText>
      <Button
        label={label}
        variant="secondary"
        size="small"
        isDisabled={remainingSec > 0}
        isLoading={isSending}
        onPress={onResend}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  resend: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
});
