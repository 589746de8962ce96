import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Line, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { BestBadge } from './BestBadge';
import { CardHeroNumber } from './CardHeroNumber';
import { CardStats } from './CardStats';
import { CardSvg } from './CardSvg';
import { CardText } from './CardText';
import { CardTitle } from './CardTitle';
import { CardView } from './CardView';
import type { RunCardContent } from './describeRunCard';

const WIDTH = 312;
const HEIGHT = 280;
const HEADER_HEIGHT = 58;
const RADIUS = 14;
const OUTLINE = { width: WIDTH, height: HEIGHT, rx: RADIUS };
const SHADOW_OFFSET = 4;
const HOLE_INSET = 15;
const HOLE_CENTERS = [HOLE_INSET, WIDTH - HOLE_INSET].flatMap((cx) =>
  [HOLE_INSET, HEIGHT - HOLE_INSET].map((cy) => ({ cx, cy })),
);

/** The run as a race bib: the distance is the number, and the figures are on the tear-off strip. */
export function RaceBib({ content }: { content: RunCardContent }): ReactElement {
  const { title, hero, stats, bestLabel, color } = content;
  return (
    <CardView style={styles.bib}>
      <CardSvg width={WIDTH} height={HEIGHT} bleed={SHADOW_OFFSET + 2} isAbsolute>
        <Rect {...OUTLINE} x={SHADOW_OFFSET} y={SHADOW_OFFSET} fill={colors.background} />
        <Rect {...OUTLINE} fill={colors.text} stroke={colors.background} strokeWidth={2} />
      </CardSvg>
      <CardView style={styles.header}>
        <CardTitle title={title} align="center" />
      </CardView>
      <CardView style={styles.number}>
        <CardHeroNumber
          value={hero.value}
          width={WIDTH - 28}
          maxSize={106}
          color={colors.background}
          isCentered
        />
        <CardView style={styles.unitRow}>
          <CardText size={12} face="mono" color={colors.background}>
            {hero.label}
          </CardText>
          {bestLabel !== null && <BestBadge label={bestLabel} backgroundColor={color} />}
        </CardView>
      </CardView>
      {stats.length > 0 && (
        <CardView style={styles.strip}>
          <CardSvg width={WIDTH} height={1} bleed={1} isAbsolute>
            <Line x2={WIDTH} stroke={colors.muted} strokeWidth={1} strokeDasharray="4 4" />
          </CardSvg>
          <CardStats
            stats={stats}
            valueSize={18}
            labelSize={9}
            valueColor={colors.background}
            labelColor={colors.strongBorder}
            isCentered
          />
        </CardView>
      )}
      <CardSvg width={WIDTH} height={HEIGHT} isAbsolute>
        {HOLE_CENTERS.map((center, index) => (
          <Circle key={index} {...center} r={4.5} fill={color} stroke={colors.background} />
        ))}
      </CardSvg>
    </CardView>
  );
}

const styles = StyleSheet.create({
  bib: {
    width: WIDTH,
    height: HEIGHT,
    transform: [{ rotate: '-2.5deg' }],
  },
  header: {
    height: HEADER_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 26,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    backgroundColor: colors.background,
  },
  number: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: 6 },
  unitRow: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 2 },
  strip: { height: 58, justifyContent: 'center', paddingHorizontal: 12 },
});
