import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '@/constants/theme';
import { getExportWidthPt } from '@/domain/share/cardSize';

import { CardScaleContext } from './cardScale';

interface ExportFrameProps {
  ref: Ref<View>;
  /** The coordinate space in which the image is designed. */
  designSize: { width: number; height: number };
  /** The width on screen, in points. */
  previewWidth: number;
  /** `scale` is layout points per design unit. `CardView`, `CardText` and `CardSvg` apply it. */
  children: (scale: number) => ReactNode;
}

/**
 * Lays an image out at its export resolution and shows that same view scaled to `previewWidth`.
 * A capture is therefore sharp at any pixel ratio, and identical to the preview.
 */
export function ExportFrame({
  ref,
  designSize,
  previewWidth,
  children,
}: ExportFrameProps): ReactElement {
  const width = getExportWidthPt(useWindowDimensions().scale);
  const scale = width / designSize.width;
  const height = Math.round(designSize.height * scale);
  const previewScale = previewWidth / width;

  return (
    <View style={[styles.preview, { width: previewWidth, height: height * previewScale }]}>
      <View style={{ width, height, transform: [{ scale: previewScale }] }}>
        <View ref={ref} collapsable={false} style={[styles.image, { width, height }]}>
          <CardScaleContext value={scale}>{children(scale)}</CardScaleContext>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { backgroundColor: colors.background, overflow: 'hidden' },
});
