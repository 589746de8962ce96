import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TickScale } from './TickScale';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { CardHeader } from '@/components/shared/CardHeader';
import { Chip } from '@/components/shared/Chip';
import { HeroNumber } from '@/components/shared/HeroNumber';
import { colors } from '@/constants/theme';
import type { FormMeasurement } from '@/domain/form/types';
import { useFormatter } from '@/hooks/useFormatter';

const SCALE_RANGE = { min: 60, max: 100 };
/** A runner who is in view for the whole clip takes more steps than this. */
const LOW_STEP_COUNT = 40;

export function SymmetryCard({ measurement }: { measurement: FormMeasurement }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const { symmetryPct, symmetryMarginPct, stepCount } = measurement;
  return (
    <Card>
      <CardHeader title={t('formCheck.result.symmetry')}>
        <Chip label={t('formCheck.result.estimate')} color={colors.info} />
      </CardHeader>
      <HeroNumber
        value={formatPercent(symmetryPct)}
        unit={`± ${formatNumber(symmetryMarginPct, 0)}`}
        size="medium"
      />
      <TickScale
        {...SCALE_RANGE}
        value={symmetryPct}
        margin={symmetryMarginPct}
        color={colors.info}
        formatValue={formatPercent}
      />
      <AppText variant="caption">
        {t('formCheck.result.symmetryRange', {
          low: formatPercent(Math.max(0, symmetryPct - symmetryMarginPct)),
          high: formatPercent(Math.min(SCALE_RANGE.max, symmetryPct + symmetryMarginPct)),
        })}
        {stepCount < LOW_STEP_COUNT && ` ${t('formCheck.result.fewSteps')}`}
      </AppText>
    </Card>
  );
}
