import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfileBars } from '@/components/session/ProfileBars';
import { CornerGlow } from '@/components/shared/CornerGlow';
import { IconBadge } from '@/components/shared/IconBadge';
import { colors, spacing, withAlpha } from '@/constants/theme';
import type { LocalDate } from '@/domain/calendar/localDate';
import { expireWatchSnapshot } from '@/domain/watch/expireWatchSnapshot';
import type { WatchSnapshot } from '@/domain/watch/types';
import { useTextContext } from '@/hooks/useTextContext';

import { describeWatchDay, type FaceContent } from './describeWatchDay';
import { FaceHeader } from './FaceHeader';
import { FaceText } from './FaceText';
import { getDisplayScale, type DisplaySize } from './watchSizes';

interface WatchFaceProps {
  snapshot: WatchSnapshot;
  today: LocalDate;
  size: DisplaySize;
}

const PADDING = 14;
const PROFILE_SCALE = 0.45;
/** Indexed by the figure's character count, so that the figure and its unit fit one line. */
const FIGURE_FONT_SIZES = [52, 52, 52, 50, 44, 38, 36, 33];
const MIN_FIGURE_FONT_SIZE = 28;

export function WatchFace({ snapshot, today, size }: WatchFaceProps): ReactElement {
  const text = useTextContext();
  const scale = getDisplayScale(size);
  const shownSnapshot = expireWatchSnapshot(snapshot, today);
  const content = describeWatchDay(shownSnapshot, text);
  const { color, steps = [], message, detail } = content;

  return (
    <View testID="watch-face" style={[styles.face, size, { padding: PADDING * scale }]}>
      <CornerGlow color={color} />
      <FaceHeader snapshot={shownSnapshot} scale={scale} />
      <FaceHero content={content} scale={scale} />
      <View style={{ gap: (steps.length > 0 ? 7 : 1) * scale }}>
        {steps.length > 0 && (
          <ProfileBars steps={steps} color={color} scale={PROFILE_SCALE * scale} />
        )}
        {message !== undefined && <FaceText fontSize={11 * scale}>{message}</FaceText>}
        {detail !== undefined && (
          <FaceText variant="mono" color={colors.text} fontSize={11.5 * scale}>
            {detail}
          </FaceText>
        )}
      </View>
    </View>
  );
}

function FaceHero({ content, scale }: { content: FaceContent; scale: number }): ReactElement {
  const { icon: Icon, color, title, figure } = content;
  if (!figure) {
    return (
      <View style={{ gap: 6 * scale }}>
        <IconBadge icon={Icon} color={color} size={32 * scale} variant="ring" hasGlow />
        <FaceText variant="figure" fontSize={16 * scale}>
          {title}
        </FaceText>
      </View>
    );
  }

  const fontSize = (FIGURE_FONT_SIZES[figure.value.length] ?? MIN_FIGURE_FONT_SIZE) * scale;
  return (
    <View accessible>
      <View style={styles.title}>
        <Icon color={color} size={13 * scale} strokeWidth={2.5} />
        <FaceText variant="strong" color={color} fontSize={13 * scale}>
          {title}
        </FaceText>
      </View>
      <View style={styles.figure}>
        <FigureGlow color={color} scale={scale} />
        <FaceText
          variant="hero"
          color={figure.isStruck ? colors.muted : colors.text}
          fontSize={fontSize}
          lineHeightRatio={1.1}
          isStruck={figure.isStruck}
          style={styles.value}
        >
          {figure.value}
        </FaceText>
        {figure.unit !== undefined && (
          <FaceText color={colors.muted} fontSize={15 * scale}>
            {figure.unit}
          </FaceText>
        )}
      </View>
    </View>
  );
}

/** Drawn as a box shadow, since a text shadow is clipped at the text's bounds on iOS. */
function FigureGlow({ color, scale }: { color: string; scale: number }): ReactElement {
  const boxShadow = `0 0 ${36 * scale}px ${20 * scale}px ${withAlpha(color, 0.28)}`;
  return <View style={[styles.glow, { boxShadow, backgroundColor: withAlpha(color, 0.13) }]} />;
}

const styles = StyleSheet.create({
  face: { justifyContent: 'space-between', backgroundColor: colors.background },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  value: { letterSpacing: -1.2 },
  glow: { position: 'absolute', top: '50%', left: '20%', width: 1, height: 1 },
});
