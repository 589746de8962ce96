import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { RUN_CARD_SIZE } from '@/domain/share/cardSize';

import { BestBadge } from './BestBadge';
import { CardBrand } from './CardBrand';
import { CardHeroNumber } from './CardHeroNumber';
import { CardStats } from './CardStats';
import { CardText } from './CardText';
import { CardTitle } from './CardTitle';
import { CardView } from './CardView';
import { ChartCaption } from './ChartCaption';
import type { RunCardContent } from './describeRunCard';
import { NeonBackdrop } from './NeonBackdrop';
import { NeonTrack } from './NeonTrack';
import { PACE_LINE_COLOR, PaceLine } from './PaceLine';

const MARGIN = 34;
const CONTENT_WIDTH = RUN_CARD_SIZE.width - 2 * MARGIN;

export function NeonCard({ content }: { content: RunCardContent }): ReactElement {
  const { title, date, hero, stats, chart, bestLabel } = content;
  return (
    <>
      <NeonBackdrop />
      <CardView style={styles.content}>
        <CardView style={styles.heading}>
          <CardView style={styles.dateRow}>
            <CardText size={9.5} face="mono" color={colors.accent}>
              {date}
            </CardText>
            <CardBrand size={18} />
          </CardView>
          <CardTitle title={title} />
        </CardView>
        <View>
          <CardHeroNumber
            value={hero.value}
            width={CONTENT_WIDTH}
            maxSize={108}
            color={colors.text}
            glowColor={colors.accent}
          />
          <CardView style={styles.unitRow}>
            <CardText size={13} face="mono">
              {hero.label}
            </CardText>
            {bestLabel !== null && <BestBadge label={bestLabel} backgroundColor={colors.accent} />}
          </CardView>
        </View>
        {chart ? (
          <CardView style={styles.chart}>
            <PaceLine chart={chart} width={CONTENT_WIDTH} height={80} />
            <ChartCaption chart={chart} color={colors.secondary} fastestColor={PACE_LINE_COLOR} />
          </CardView>
        ) : (
          <NeonTrack width={CONTENT_WIDTH} height={108} />
        )}
        {stats.length > 0 && (
          <CardStats stats={stats} valueSize={22} labelSize={9} labelColor={colors.secondary} />
        )}
      </CardView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'space-between', padding: MARGIN },
  heading: { gap: 8 },
  dateRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  unitRow: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 4 },
  chart: { gap: 12 },
});
