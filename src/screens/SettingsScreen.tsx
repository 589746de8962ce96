import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReceiptRefusalNotice } from '@/components/paywall/ReceiptRefusalNotice';
import { ReminderSettings } from '@/components/reminder/ReminderSettings';
import { AccountSection } from '@/components/settings/AccountSection';
import { DataSection } from '@/components/settings/DataSection';
import { HealthSection } from '@/components/settings/HealthSection';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { RaceSection } from '@/components/settings/RaceSection';
import { SubscriptionSection } from '@/components/settings/SubscriptionSection';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('common.settings')} />}>
      <SubscriptionSection />
      <ReceiptRefusalNotice />
      <RaceSection />
      <PreferencesSection />
      <ReminderSettings />
      <HealthSection />
      <DataSection />
      <AccountSection />
    </Screen>
  );
}
