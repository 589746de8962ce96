import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/shared/Banner';
import { ListRow } from '@/components/shared/ListRow';
import { ListSection } from '@/components/shared/ListSection';
import { Sheet } from '@/components/shared/Sheet';
import { ToggleRow } from '@/components/shared/ToggleRow';
import { MS_PER_MINUTE } from '@/domain/calendar/localDate';
import { useLinks } from '@/hooks/useLinks';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsPro } from '@/hooks/useIsPro';
import { usePermission } from '@/hooks/usePermission';
import { useProGate } from '@/hooks/useProGate';
import { useReminderPreference } from '@/hooks/useReminderPreference';

import { ReminderTimeForm } from './ReminderTimeForm';

/** A whole section of Settings. For a free runner the switch opens the paywall. */
export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatter();
  const { openAppSettings } = useLinks();
  const isPro = useIsPro();
  const requirePro = useProGate();
  const permission = usePermission('notifications');
  const { isEnabled, minuteOfDay, updatePreference } = useReminderPreference();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isActive = isEnabled && isPro;

  function saveTime(newMinuteOfDay: number): void {
    updatePreference({ minuteOfDay: newMinuteOfDay });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListSection title={t('reminder.section')}>
        <ToggleRow
          icon={Bell}
          title={t('reminder.title')}
          subtitle={t('reminder.subtitle')}
          value={isActive}
          onChange={(value) => requirePro(() => updatePreference({ isEnabled: value }))}
        />
        {isActive && (
          <ListRow
            icon={Clock}
            title={t('reminder.time')}
            value={formatTimeOfDay(minuteOfDay * MS_PER_MINUTE, 0)}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListSection>
      {isActive && permission !== undefined && permission !== 'granted' && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={t('reminder.denied')}
          action={{ label: t('common.openSettings'), onPress: openAppSettings }}
        />
      )}
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('reminder.time')}>
        <ReminderTimeForm initialMinuteOfDay={minuteOfDay} onSave={saveTime} />
      </Sheet>
    </>
  );
}
