import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';
import { RUN_CARD_SIZE } from '@/domain/share/cardSize';

import { CardBrand } from './CardBrand';
import { CardSvg } from './CardSvg';
import { CardText } from './CardText';
import { CardView } from './CardView';
import { ChartCaption } from './ChartCaption';
import type { RunCardContent } from './describeRunCard';
import { RaceBib } from './RaceBib';
import { SplitBars } from './SplitBars';

const MARGIN = 24;
const LANE_RADII = [128, 156, 184, 212, 240, 268, 296, 324, 352];
const BEND_CENTER = { x: 110, y: 240 };

/** A flat print in the session's colour: a race bib on a track, above the splits. */
export function ClassicCard({ content }: { content: RunCardContent }): ReactElement {
  const { color, date, chart } = content;
  return (
    <CardView style={[styles.card, { backgroundColor: color }]}>
      <CardSvg {...RUN_CARD_SIZE} isAbsolute>
        {LANE_RADII.map((radius) => (
          <Rect
            key={radius}
            x={-RUN_CARD_SIZE.width}
            y={BEND_CENTER.y - radius}
            width={RUN_CARD_SIZE.width + BEND_CENTER.x + radius}
            height={2 * radius}
            rx={radius}
            fill="none"
            stroke={colors.background}
            strokeOpacity={0.13}
            strokeWidth={1.5}
          />
        ))}
      </CardSvg>
      <CardView style={styles.header}>
        <CardBrand color={colors.background} size={22} />
        <CardText size={10} face="mono" color={colors.background}>
          {date}
        </CardText>
      </CardView>
      <CardView style={[styles.bib, !chart && styles.bibWithoutChart]}>
        <RaceBib content={content} />
      </CardView>
      {chart && (
        <CardView style={styles.chart}>
          <ChartCaption chart={chart} color={colors.background} />
          <SplitBars chart={chart} width={RUN_CARD_SIZE.width - 2 * MARGIN} height={80} />
        </CardView>
      )}
    </CardView>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  header: {
    height: 52,
    paddingBottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 24,
    justifyContent: 'space-between',
    paddingHorizontal: MARGIN,
  },
  bib: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  bibWithoutChart: { paddingBottom: 40 },
  chart: { gap: 8, paddingHorizontal: MARGIN },
});
