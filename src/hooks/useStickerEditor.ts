import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { RUN_CARD_SIZE } from '@/domain/share/cardSize';
import {
  clampPlacement,
  getAnchorPlacement,
  STICKER_ANCHORS,
  type StickerPlacement,
} from '@/domain/share/stickerPlacement';

export interface StickerEditor {
  placement: SharedValue<StickerPlacement>;
  /** Attach it to the whole preview: a small sticker leaves no room for two fingers. */
  gesture: ComposedGesture;
  moveToNextAnchor: () => void;
  shrink: () => void;
  enlarge: () => void;
}

const INITIAL_PLACEMENT = getAnchorPlacement(STICKER_ANCHORS[0], 0.6);
const SCALE_STEP_FACTOR = 1.15;

export function useStickerEditor(previewWidth: number, isEnabled: boolean): StickerEditor {
  const { t } = useTranslation();
  const placement = useSharedValue(INITIAL_PLACEMENT);
  const anchorIndexRef = useRef(0);
  const unitsPerPoint = RUN_CARD_SIZE.width / previewWidth;

  const multiplyScale = (factor: number): void => {
    'worklet';
    const current = placement.get();
    placement.set(clampPlacement({ ...current, scale: current.scale * factor }));
  };
  const pinch = Gesture.Pinch()
    .enabled(isEnabled)
    .onChange(({ scaleChange }) => multiplyScale(scaleChange));
  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { centerX, centerY, scale } = placement.get();
      placement.set(
        clampPlacement({
          centerX: centerX + changeX * unitsPerPoint,
          centerY: centerY + changeY * unitsPerPoint,
          scale,
        }),
      );
    });

  function moveToNextAnchor(): void {
    anchorIndexRef.current += 1;
    const anchor =
      STICKER_ANCHORS[anchorIndexRef.current % STICKER_ANCHORS.length] ?? STICKER_ANCHORS[0];
    placement.set(getAnchorPlacement(anchor, placement.get().scale));
    AccessibilityInfo.announceForAccessibility(t(`share.sticker.anchors.${anchor.name}`));
  }

  return {
    placement,
    gesture: Gesture.Simultaneous(pan, pinch),
    moveToNextAnchor,
    shrink: () => multiplyScale(1 / SCALE_STEP_FACTOR),
    enlarge: () => multiplyScale(SCALE_STEP_FACTOR),
  };
}
