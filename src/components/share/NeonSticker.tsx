import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { GlowPath } from '@/components/shared/GlowPath';
import { colors } from '@/constants/theme';
import { STICKER_SIZE } from '@/domain/share/stickerPlacement';

import { CardBrand } from './CardBrand';
import { CardHeroNumber } from './CardHeroNumber';
import { CardStats } from './CardStats';
import { CardSvg } from './CardSvg';
import { CardText } from './CardText';
import { CardView } from './CardView';
import { createRoundedRectPath } from './createRoundedRectPath';
import type { RunCardContent } from './describeRunCard';

const GLOW_RADIUS = 12;
const PADDING = GLOW_RADIUS + 22;
const PLATE_PATH = createRoundedRectPath(STICKER_SIZE, GLOW_RADIUS, 28);
const PLATE_OPACITY = 0.88;
const MAX_STAT_COUNT = 2;

/** The sticker at its largest size. Its dark plate keeps the text legible on any photo. */
export function NeonSticker({ content }: { content: RunCardContent }): ReactElement {
  const { shortDate, hero, stats } = content;
  return (
    <>
      <CardSvg {...STICKER_SIZE} isAbsolute>
        <Path d={PLATE_PATH} fill={colors.background} fillOpacity={PLATE_OPACITY} />
        <GlowPath d={PLATE_PATH} color={colors.accent} strokeWidth={3} glowRadius={10} />
      </CardSvg>
      <CardView style={styles.content}>
        <CardView style={styles.header}>
          <CardBrand size={26} />
          <CardText size={14} face="mono" color={colors.accent}>
            {shortDate}
          </CardText>
        </CardView>
        <View>
          <CardHeroNumber
            value={hero.value}
            width={STICKER_SIZE.width - 2 * PADDING}
            maxSize={88}
            color={colors.text}
            glowColor={colors.accent}
            isCentered
          />
          <CardText size={15} face="mono" align="center">
            {hero.label}
          </CardText>
        </View>
        <CardStats
          stats={stats.slice(0, MAX_STAT_COUNT)}
          valueSize={27}
          labelSize={13}
          labelColor={colors.secondary}
          isCentered
        />
      </CardView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    ...STICKER_SIZE,
    justifyContent: 'space-between',
    paddingHorizontal: PADDING,
    paddingVertical: PADDING - 5,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
