import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { TRIAL_DAY_COUNT } from '@/domain/entitlement/subscription';
import type { RootStackParamList } from '@/types/navigation';

const SECTION_KEYS = {
  terms: ['terms.health', 'terms.free', 'terms.trial', 'terms.subscription'],
  privacy: [
    'privacy.phone',
    'privacy.server',
    'privacy.health',
    'privacy.backups',
    'privacy.deletion',
    'privacy.tracking',
  ],
} as const;

export function LegalScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'Legal'>): ReactElement {
  const { t } = useTranslation();
  const { document } = route.params;
  return (
    <Screen header={<StackHeader title={t(`legal.${document}.title`)} />}>
      {SECTION_KEYS[document].map((sectionKey) => (
        <Card key={sectionKey}>
          <AppText variant="heading" role="heading">
            {t(`legal.${sectionKey}.heading`)}
          </AppText>
          <AppText>{t(`legal.${sectionKey}.text`, { trialDayCount: TRIAL_DAY_COUNT })}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
