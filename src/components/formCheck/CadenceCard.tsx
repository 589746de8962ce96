import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CadenceChangeChip } from './CadenceChangeChip';
import { TickScale } from './TickScale';
import { Card } from '@/components/shared/Card';
import { CardHeader } from '@/components/shared/CardHeader';
import { HeroNumber } from '@/components/shared/HeroNumber';
import { colors } from '@/constants/theme';
import type { FormResult } from '@/services/formCheck/readFormResult';

const SCALE_RANGE = { min: 130, max: 210 };

export function CadenceCard({ formCheck: { cadence }, previousCheck }: FormResult): ReactElement {
  const { t } = useTranslation();
  return (
    <Card tint={colors.accent}>
      <CardHeader title={t('formCheck.result.cadence')}>
        {previousCheck && <CadenceChangeChip cadence={cadence} earlierCheck={previousCheck} />}
      </CardHeader>
      <HeroNumber value={String(cadence)} unit={t('formCheck.cadenceUnit')} />
      <TickScale {...SCALE_RANGE} value={cadence} color={colors.accent} formatValue={String} />
    </Card>
  );
}
