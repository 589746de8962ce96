import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fuelAppearances } from './appearance';
import { CardBrand } from '@/components/share/CardBrand';
import { CardStats } from '@/components/share/CardStats';
import { CardText } from '@/components/share/CardText';
import { CardView } from '@/components/share/CardView';
import { CornerGlow } from '@/components/shared/CornerGlow';
import { colors, withAlpha } from '@/constants/theme';
import type { FuelPlan } from '@/domain/fueling/types';
import { useTextContext } from '@/hooks/useTextContext';
import {
  describePackingList,
  describeRaceTime,
  describeRates,
  describeTimeline,
  type TimelineEntry,
} from '@/i18n/describeFueling';
import { describeRace } from '@/i18n/describeSession';
import type { Fueling } from '@/services/fueling/readFueling';

const IMAGE_WIDTH = 360;
/** Everything but the stops, with room for each text that can wrap. */
const FIXED_HEIGHT = 372;
const ROW_HEIGHT = 32;
const ICON_SIZE = 12;

export function getRacePlanImageSize({ stops }: FuelPlan): { width: number; height: number } {
  return { width: IMAGE_WIDTH, height: FIXED_HEIGHT + stops.length * ROW_HEIGHT };
}

export function RacePlanImage({
  fueling,
  scale,
}: {
  fueling: Fueling;
  scale: number;
}): ReactElement {
  const text = useTextContext();
  const { t, formatter } = text;
  const { race, finish, fuelPlan } = fueling;
  const { rates } = fuelPlan;
  return (
    <>
      <CornerGlow color={colors.accent} />
      <CardView style={styles.image}>
        <CardView style={styles.titles}>
          <CardText size={9} face="mono" color={colors.accent}>
            {formatter.toUpperCase(describeRaceTime(race, finish, text))}
          </CardText>
          <CardText size={26} face="bold">
            {t('fueling.plan.imageTitle')}
          </CardText>
          <CardText size={11} color={colors.secondary} numberOfLines={1}>
            {`${formatter.formatDate(race.date, 'weekdayDayMonth')} · ${describeRace(race, text)}`}
          </CardText>
        </CardView>
        <CardView style={styles.summary}>
          <CardText size={13} face="semiBold">
            {describePackingList(fuelPlan, text)}
          </CardText>
          {rates ? (
            <CardStats
              stats={describeRates(rates, text).map(({ label, value }) => ({
                label: formatter.toUpperCase(label),
                value,
              }))}
              valueSize={15}
              labelSize={8}
              valueColor={colors.accent}
              labelColor={colors.muted}
            />
          ) : (
            <CardText size={11} color={colors.secondary}>
              {t('fueling.plan.shortMessage')}
            </CardText>
          )}
        </CardView>
        <CardView style={styles.rows}>
          {describeTimeline(fuelPlan, race, text).map((entry) => (
            <ImageRow key={entry.time} entry={entry} scale={scale} />
          ))}
        </CardView>
        <CardView style={styles.footer}>
          <CardText size={9} color={colors.secondary}>
            {t('fueling.plan.thirst')}
          </CardText>
          <CardBrand />
        </CardView>
      </CardView>
    </>
  );
}

function ImageRow({ entry, scale }: { entry: TimelineEntry; scale: number }): ReactElement {
  const { kind, time, distance, title } = entry;
  const { icon: Icon, color } = fuelAppearances[kind];
  return (
    <CardView style={styles.row}>
      <CardView style={styles.time}>
        <CardText size={13} face="bold" align="right">
          {time}
        </CardText>
      </CardView>
      <CardView style={styles.rail}>
        <CardView style={[styles.line, kind === 'meal' && styles.hidden]} />
        <CardView style={[styles.badge, { borderColor: color }]}>
          <Icon color={color} size={ICON_SIZE * scale} />
        </CardView>
        <CardView style={[styles.line, kind === 'finish' && styles.hidden]} />
      </CardView>
      <CardView style={styles.title}>
        <CardText size={11.5} face="medium" numberOfLines={2}>
          {title}
        </CardText>
      </CardView>
      {distance !== null && (
        <CardText size={9} face="mono" color={colors.secondary}>
          {distance}
        </CardText>
      )}
    </CardView>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, gap: 12, padding: 22 },
  titles: { gap: 2 },
  summary: {
    gap: 8,
    padding: 14,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: withAlpha(colors.accent, 0.36),
    backgroundColor: colors.surface,
  },
  rows: { flex: 1 },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 9 },
  time: { width: 42 },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 1.5, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  badge: {
    width: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 1.2,
  },
  title: { flex: 1 },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
