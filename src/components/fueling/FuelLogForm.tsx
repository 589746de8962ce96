import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { FieldMessage } from '@/components/shared/FieldMessage';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { Stepper } from '@/components/shared/Stepper';
import { TextLink } from '@/components/shared/TextLink';
import { colors, spacing } from '@/constants/theme';
import { computeIntake } from '@/domain/fueling/intake';
import {
  GUT_SCORES,
  type FuelLog,
  type GutScore,
  type PracticeRun,
  type Servings,
} from '@/domain/fueling/types';
import { useTextContext } from '@/hooks/useTextContext';
import { describeGutScore, describeQuantity } from '@/i18n/describeFueling';

interface FuelLogFormProps {
  run: PracticeRun | FuelLog;
  onSave: (log: FuelLog) => void;
  onDelete: () => void;
}

const SERVING_RANGES: Record<keyof Servings, { max: number; step: number }> = {
  gelCount: { max: 40, step: 1 },
  waterMl: { max: 6000, step: 100 },
  sportsDrinkMl: { max: 6000, step: 250 },
  otherCarbsG: { max: 400, step: 10 },
  saltTabCount: { max: 20, step: 1 },
  caffeineMg: { max: 400, step: 25 },
};
const MAIN_FIELDS = ['gelCount', 'waterMl', 'sportsDrinkMl'] as const;
const EXTRA_FIELDS = ['otherCarbsG', 'saltTabCount', 'caffeineMg'] as const;

export function FuelLogForm({ run, onSave, onDelete }: FuelLogFormProps): ReactElement {
  const text = useTextContext();
  const { t, formatter } = text;
  const isLogged = 'gutScore' in run;
  const [servings, setServings] = useState(run.servings);
  const [gutScore, setGutScore] = useState(isLogged ? run.gutScore : null);
  const [isExpanded, setIsExpanded] = useState(EXTRA_FIELDS.some((field) => servings[field] > 0));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { carbRateGPerHour } = computeIntake({ ...run, servings });

  function handleSubmit(): void {
    setIsSubmitted(true);
    if (gutScore !== null) onSave({ ...run, servings, gutScore });
  }

  return (
    <>
      <View style={styles.summary}>
        <AppText variant="bodySmall" style={styles.run}>
          {t('fueling.log.run', {
            date: formatter.formatDate(run.date, 'weekdayDayMonth'),
            duration: formatter.formatDuration(run.durationSec),
          })}
        </AppText>
        <AppText variant="figure" color={colors.accent}>
          {describeQuantity(carbRateGPerHour, 'gramsPerHour', text)}
        </AppText>
      </View>
      <View>
        {[...MAIN_FIELDS, ...(isExpanded ? EXTRA_FIELDS : [])].map((field) => (
          <Stepper
            key={field}
            label={t(`fueling.log.servings.${field}`, {
              carbs: formatter.formatNumber(run.gel.carbsG),
            })}
            value={servings[field]}
            min={0}
            {...SERVING_RANGES[field]}
            onChange={(value) => setServings({ ...servings, [field]: value })}
          />
        ))}
        {!isExpanded && (
          <TextLink
            label={t('fueling.log.more')}
            icon={Plus}
            color={colors.secondary}
            isSmall
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      <GutScoreField value={gutScore} onChange={setGutScore} isSubmitted={isSubmitted} />
      <Button label={t('common.save')} onPress={handleSubmit} />
      {isLogged && <Button label={t('fueling.log.delete')} variant="ghost" onPress={onDelete} />}
    </>
  );
}

interface GutScoreFieldProps {
  value: GutScore | null;
  onChange: (score: GutScore) => void;
  isSubmitted: boolean;
}

function GutScoreField({ value, onChange, isSubmitted }: GutScoreFieldProps): ReactElement {
  const text = useTextContext();
  const { t } = text;
  return (
    <View style={styles.field}>
      <AppText variant="strong">{t('fueling.log.stomach')}</AppText>
      <SegmentedControl
        label={t('fueling.log.stomach')}
        options={GUT_SCORES.map((score) => ({
          value: score,
          label: String(score),
          accessibilityLabel: describeGutScore(score, text),
        }))}
        value={value}
        onChange={onChange}
      />
      <FieldMessage
        error={isSubmitted && value === null ? t('fueling.log.stomachRequired') : undefined}
        hint={value === null ? t('fueling.log.stomachScale') : describeGutScore(value, text)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  run: { flex: 1 },
  field: { gap: spacing.sm },
});
