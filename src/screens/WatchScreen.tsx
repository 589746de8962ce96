import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/shared/Banner';
import { Screen } from '@/components/shared/Screen';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { StackHeader } from '@/components/shared/StackHeader';
import { WatchCase } from '@/components/watch/WatchCase';
import { WatchFace } from '@/components/watch/WatchFace';
import {
  DISPLAY_SIZES,
  WATCH_CASE_SIZES_MM,
  type WatchCaseSizeMm,
} from '@/components/watch/watchSizes';
import { useToday } from '@/hooks/useToday';
import { useWatchSnapshot } from '@/hooks/useWatchSnapshot';

export function WatchScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const snapshot = useWatchSnapshot();
  const [caseSizeMm, setCaseSizeMm] = useState<WatchCaseSizeMm>(46);
  const size = DISPLAY_SIZES[caseSizeMm];

  return (
    <Screen header={<StackHeader title={t('watch.title')} />}>
      <WatchCase size={size}>
        <WatchFace snapshot={snapshot} today={today} size={size} />
      </WatchCase>
      <SegmentedControl
        label={t('watch.size.label')}
        options={WATCH_CASE_SIZES_MM.map((sizeMm) => ({
          value: sizeMm,
          label: t('watch.size.option', { sizeMm }),
        }))}
        value={caseSizeMm}
        onChange={setCaseSizeMm}
      />
      <Banner
        icon={Smartphone}
        title={t('watch.notice.title')}
        message={t('watch.notice.message')}
      />
    </Screen>
  );
}
