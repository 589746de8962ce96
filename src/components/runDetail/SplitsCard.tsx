import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';

import { IconNote } from '@/components/session/IconNote';
import { Card } from '@/components/shared/Card';
import { CardHeader } from '@/components/shared/CardHeader';
import { Divider } from '@/components/shared/Divider';
import { Stat } from '@/components/shared/Stat';
import { StatRow } from '@/components/shared/StatRow';
import { colors, withAlpha } from '@/constants/theme';
import { computePace } from '@/domain/runs/splits';
import type { Run, SampleAnalysis } from '@/domain/runs/types';
import { useTextContext } from '@/hooks/useTextContext';

import { describeSplits } from './describeSplits';
import { SplitsChart } from './SplitsChart';
import { SplitsTable } from './SplitsTable';

const BAR_ALPHA = 0.68;

export function SplitsCard({ run, color }: { run: Run; color: string }): ReactElement {
  const text = useTextContext();
  const { t, formatter } = text;
  const { analysis } = run;
  if (!analysis) {
    return (
      <Card>
        <IconNote
          icon={ChartNoAxesColumn}
          color={colors.muted}
          title={t('runDetail.noSplits.title')}
          message={t(`runDetail.noSplits.${run.distanceKm > 0 ? run.source : 'noDistance'}`)}
        />
      </Card>
    );
  }

  const rows = describeSplits(analysis.splits[formatter.unit], text);
  const fastestPace = rows.find(({ isFastest }) => isFastest)?.pace;
  const barColor = withAlpha(color, BAR_ALPHA);
  return (
    <Card>
      <CardHeader
        title={t('runDetail.splits.title')}
        detail={
          fastestPace
            ? t('runDetail.splits.fastest', { pace: formatter.formatPace(fastestPace) })
            : undefined
        }
      />
      <SplitsChart rows={rows} color={barColor} />
      <SplitsTable rows={rows} color={barColor} />
      <SampleStats analysis={analysis} />
    </Card>
  );
}

function SampleStats({ analysis }: { analysis: SampleAnalysis }): ReactElement | null {
  const { t, formatter } = useTextContext();
  const { halves, maxHr } = analysis;
  const hasHalves = halves.every(({ hasGpsJump }) => !hasGpsJump);
  if (!hasHalves && maxHr === null) return null;
  return (
    <>
      <Divider />
      <StatRow>
        {hasHalves && (
          <>
            <Stat
              label={t('runDetail.stats.firstHalf')}
              value={formatter.formatPace(computePace(halves[0]))}
            />
            <Stat
              label={t('runDetail.stats.secondHalf')}
              value={formatter.formatPace(computePace(halves[1]))}
            />
          </>
        )}
        {maxHr !== null && <Stat label={t('runDetail.stats.maxHeartRate')} value={String(maxHr)} />}
      </StatRow>
    </>
  );
}
