import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WeightForm } from '@/components/settings/WeightForm';
import { Banner } from '@/components/shared/Banner';
import { EmptyState } from '@/components/shared/EmptyState';
import { Sheet } from '@/components/shared/Sheet';

export function WeightPrompt({
  variant = 'banner',
}: {
  variant?: 'banner' | 'emptyState';
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const Prompt = variant === 'banner' ? Banner : EmptyState;
  return (
    <>
      <Prompt
        icon={Weight}
        title={t('fueling.noWeight.title')}
        message={t('fueling.noWeight.message')}
        action={{ label: t('fueling.noWeight.action'), onPress: () => setIsOpen(true) }}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t('fueling.noWeight.title')}>
        <WeightForm onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
