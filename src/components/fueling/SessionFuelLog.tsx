import { useState, type ReactElement } from 'react';

import { getGutColor } from './appearance';
import { FuelLogSheet } from './FuelLogSheet';
import type { SessionSectionProps } from '@/components/sessionDetail/types';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { CardHeader } from '@/components/shared/CardHeader';
import { Chip } from '@/components/shared/Chip';
import { Stat } from '@/components/shared/Stat';
import { StatRow } from '@/components/shared/StatRow';
import { computeIntake } from '@/domain/fueling/intake';
import type { FuelLog } from '@/domain/fueling/types';
import { useFueling } from '@/hooks/useFueling';
import { useTextContext } from '@/hooks/useTextContext';
import { describeGutScore, describeQuantity } from '@/i18n/describeFueling';

/** Renders nothing unless `session` is a finished long run that needed fuel. */
export function SessionFuelLog({ session, training }: SessionSectionProps): ReactElement | null {
  const text = useTextContext();
  const { t } = text;
  const [isOpen, setIsOpen] = useState(false);
  const { planLogs, unloggedRuns } = useFueling(training);
  const log = planLogs.find(({ date }) => date === session.date);
  const run = log ?? unloggedRuns.find(({ date }) => date === session.date);
  if (!run) return null;
  return (
    <Card>
      <CardHeader title={t('fueling.log.card')}>
        {log && <Chip label={describeGutScore(log.gutScore, text)} color={getGutColor(log)} />}
      </CardHeader>
      {log ? (
        <IntakeStats log={log} />
      ) : (
        <AppText variant="bodySmall">{t('fueling.log.title')}</AppText>
      )}
      <Button
        label={t(log ? 'fueling.log.edit' : 'fueling.log.add')}
        variant="secondary"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <FuelLogSheet run={isOpen ? run : null} onClose={() => setIsOpen(false)} />
    </Card>
  );
}

function IntakeStats({ log }: { log: FuelLog }): ReactElement {
  const text = useTextContext();
  const { t } = text;
  const { carbsG, carbRateGPerHour, fluidMl, sodiumMg } = computeIntake(log);
  const { caffeineMg } = log.servings;
  return (
    <StatRow>
      <Stat
        label={t('fueling.nutrients.carbs')}
        value={describeQuantity(carbsG, 'grams', text)}
        caption={describeQuantity(carbRateGPerHour, 'gramsPerHour', text)}
      />
      <Stat
        label={t('fueling.nutrients.fluid')}
        value={describeQuantity(fluidMl, 'millilitres', text)}
      />
      <Stat
        label={t('fueling.nutrients.sodium')}
        value={describeQuantity(sodiumMg, 'milligrams', text)}
      />
      {caffeineMg > 0 && (
        <Stat
          label={t('fueling.notes.caffeineTitle')}
          value={describeQuantity(caffeineMg, 'milligrams', text)}
        />
      )}
    </StatRow>
  );
}
