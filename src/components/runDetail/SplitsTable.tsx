import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { TextLink } from '@/components/shared/TextLink';
import { colors, radii, spacing } from '@/constants/theme';
import { useTextContext } from '@/hooks/useTextContext';

import type { SplitRow } from './describeSplits';

interface SplitsTableProps {
  rows: SplitRow[];
  color: string;
}

const COLLAPSED_ROW_COUNT = 5;
const MAX_UNCOLLAPSED_ROW_COUNT = 7;
/** Raising the speed ratio to this power makes a difference of a few percent visible. */
const BAR_CONTRAST_EXPONENT = 2;

export function SplitsTable({ rows, color }: SplitsTableProps): ReactElement {
  const { t, formatter } = useTextContext();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = rows.length > MAX_UNCOLLAPSED_ROW_COUNT;
  const visibleRows = isCollapsible && !isExpanded ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows;
  const fastestPace = Math.min(...rows.flatMap(({ pace }) => pace ?? []));

  return (
    <View>
      <View aria-hidden style={styles.row}>
        <AppText variant="label" style={styles.index}>
          {formatter.unitLabel}
        </AppText>
        <AppText variant="label" style={styles.bar}>
          {t('runDetail.splits.pace')}
        </AppText>
        {rows.some(({ avgHr }) => avgHr !== null) && (
          <AppText variant="label">{t('runDetail.splits.heartRate')}</AppText>
        )}
      </View>
      {visibleRows.map((row, index) => (
        <SplitLine key={index} row={row} color={color} fastestPace={fastestPace} />
      ))}
      {isCollapsible && (
        <TextLink
          label={
            isExpanded
              ? t('runDetail.splits.showFewer')
              : t('runDetail.splits.showAll', { total: rows.length })
          }
          icon={isExpanded ? ChevronUp : ChevronDown}
          align="center"
          isSmall
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

interface SplitLineProps {
  row: SplitRow;
  color: string;
  fastestPace: number;
}

function SplitLine({ row, color, fastestPace }: SplitLineProps): ReactElement {
  const { t, formatter } = useTextContext();
  const { label, description, pace, avgHr, isFastest } = row;
  const heartRate = avgHr === null ? '' : `, ${t('runs.row.heartRate', { bpm: avgHr })}`;
  return (
    <View accessible role="group" aria-label={description + heartRate} style={styles.row}>
      <AppText variant="mono" color={colors.muted} style={styles.index}>
        {label}
      </AppText>
      {pace === null ? (
        <AppText variant="caption" color={colors.warning} style={styles.bar}>
          {t('runDetail.splits.gpsJump')}
        </AppText>
      ) : (
        <>
          <AppText
            variant="mono"
            color={isFastest ? colors.accent : colors.text}
            style={styles.figure}
          >
            {formatter.formatPace(pace)}
          </AppText>
          <View style={styles.bar}>
            <View
              style={[
                styles.fill,
                {
                  width: `${100 * (fastestPace / pace) ** BAR_CONTRAST_EXPONENT}%`,
                  backgroundColor: isFastest ? colors.accent : color,
                },
              ]}
            />
          </View>
        </>
      )}
      <AppText variant="mono" align="right" style={styles.figure}>
        {avgHr}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 5 },
  index: { minWidth: 38 },
  figure: { minWidth: 38 },
  bar: { flex: 1 },
  fill: { height: 6, borderRadius: radii.full },
});
