import Timer from 'lucide-react-native/icons/timer';
import type { ComponentProps, ReactElement } from 'react';

import { fuelAppearances } from './appearance';
import { IconNote } from '@/components/session/IconNote';
import { Banner } from '@/components/shared/Banner';
import { Card } from '@/components/shared/Card';
import { colors } from '@/constants/theme';
import { STANDARD_CARB_RATE_G_PER_HOUR } from '@/domain/fueling/carbRate';
import {
  convertSodiumToSaltG,
  MAX_SODIUM_MG_PER_HOUR,
  SALT_TAB_SODIUM_MG,
} from '@/domain/fueling/sodium';
import { RACE_DISTANCE_KM } from '@/domain/plan/race';
import { useTextContext } from '@/hooks/useTextContext';
import { describeFinishTime } from '@/i18n/describeFueling';
import type { TextContext } from '@/i18n/describeWorkout';
import type { Fueling } from '@/services/fueling/readFueling';

type Note = ComponentProps<typeof IconNote>;

function describeSalt(
  sodiumMg: number,
  saltTabCount: number,
  { t, formatter }: TextContext,
): string {
  return [
    t('fueling.notes.salt', {
      sodium: formatter.formatNumber(sodiumMg),
      salt: formatter.formatNumber(convertSodiumToSaltG(sodiumMg)),
    }),
    ...(saltTabCount > 0 ? [t('fueling.notes.saltTab', { sodium: SALT_TAB_SODIUM_MG })] : []),
  ].join(' ');
}

function listNotes({ fuelPlan, finish, race }: Fueling, text: TextContext): Note[] {
  const { t, formatter } = text;
  const { rates, saltTabCount, caffeineMg } = fuelPlan;
  const notes: Note[] = [];
  if (rates && rates.carbsG > STANDARD_CARB_RATE_G_PER_HOUR) {
    notes.push({
      ...fuelAppearances.gel,
      title: t('fueling.notes.mixTitle'),
      message: t('fueling.notes.mix'),
    });
  }
  if (rates) {
    const message = describeSalt(rates.sodiumMg, saltTabCount, text);
    notes.push({
      ...fuelAppearances.salt,
      title: t('fueling.notes.saltTitle'),
      message,
      footnote: t('fueling.notes.saltCaution'),
    });
  }
  if (caffeineMg > 0) {
    const message = [
      t('fueling.notes.caffeine', { caffeine: caffeineMg }),
      ...(rates ? [] : [t('fueling.notes.caffeineShort')]),
    ].join(' ');
    notes.push({
      ...fuelAppearances.caffeine,
      title: t('fueling.notes.caffeineTitle'),
      message,
      footnote: t('fueling.notes.caffeineCaution'),
    });
  }
  if (finish.source !== 'goal') {
    const paceSecPerKm = finish.durationSec / RACE_DISTANCE_KM[race.distance];
    const message = t(`fueling.notes.finish.${finish.source}`, {
      time: describeFinishTime(finish.durationSec, text),
      pace: formatter.formatPace(paceSecPerKm) + formatter.paceUnitLabel,
    });
    notes.push({
      icon: Timer,
      color: colors.secondary,
      title: t('fueling.notes.finishTitle'),
      message,
    });
  }
  return notes;
}

export function RacePlanNotes({ fueling }: { fueling: Fueling }): ReactElement | null {
  const notes = listNotes(fueling, useTextContext());
  if (notes.length === 0) return null;
  return (
    <Card>
      {notes.map((note) => (
        <IconNote key={note.title} {...note} />
      ))}
    </Card>
  );
}

export function SaltFreeGelNotice(): ReactElement {
  const { t } = useTextContext();
  return (
    <Banner
      title={t('fueling.notes.saltFreeTitle')}
      message={t('fueling.notes.saltFree', { max: MAX_SODIUM_MG_PER_HOUR })}
    />
  );
}
