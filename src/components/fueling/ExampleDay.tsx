import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { CardHeader } from '@/components/shared/CardHeader';
import { Divider } from '@/components/shared/Divider';
import { colors, spacing } from '@/constants/theme';
import { buildExampleDay, type Cuisine, type ExampleMeal } from '@/domain/fueling/exampleDay';
import { computeSum } from '@/domain/math/statistics';
import { useTextContext } from '@/hooks/useTextContext';
import { describeQuantity } from '@/i18n/describeFueling';
import type { Language } from '@/i18n/language';

const CUISINES: Record<Language, Cuisine> = { en: 'british', tr: 'turkish' };
const MIN_LARGE_TARGET_G = 800;

export function ExampleDay({ targetG }: { targetG: number }): ReactElement {
  const text = useTextContext();
  const { t, formatter } = text;
  const meals = buildExampleDay(targetG, CUISINES[formatter.language]);
  const totalG = computeSum(meals.map(({ carbsG }) => carbsG));
  return (
    <Card>
      <CardHeader title={t('fueling.carbLoad.example')} detail={t('fueling.nutrients.carbs')} />
      {meals.map((meal) => (
        <Fragment key={meal.name}>
          <Divider />
          <MealLines meal={meal} />
        </Fragment>
      ))}
      <Divider />
      <View accessible style={styles.line}>
        <AppText variant="strong" style={styles.name}>
          {t('fueling.carbLoad.total')}
        </AppText>
        <AppText variant="figure" color={colors.accent}>
          {describeQuantity(totalG, 'grams', text)}
        </AppText>
      </View>
      {targetG >= MIN_LARGE_TARGET_G && (
        <AppText variant="bodySmall">{t('fueling.carbLoad.large')}</AppText>
      )}
    </Card>
  );
}

function MealLines({ meal }: { meal: ExampleMeal }): ReactElement {
  const text = useTextContext();
  const { t } = text;
  return (
    <View accessible style={styles.meal}>
      <AppText variant="label">{t(`fueling.carbLoad.meals.${meal.name}`)}</AppText>
      {meal.items.map(({ food, amount, carbsG }) => (
        <View key={food} style={styles.line}>
          <AppText variant="bodySmall" color={colors.text} style={styles.name}>
            {t(`fueling.carbLoad.foods.${food}`, { count: amount })}
          </AppText>
          <AppText variant="mono">{describeQuantity(carbsG, 'grams', text)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meal: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
