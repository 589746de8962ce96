import { type ReactElement, useEffect, useRef } from 'react';

import { parseFakeClipUri } from '../fakeClip';
import { renderRunnerFrame } from '../form/renderRunnerFrame';
import { createRunnerScene } from '../form/runnerScene';
import { MS_PER_SECOND } from '@/domain/calendar/localDate';
import type { GrayFrame } from '@/domain/form/types';
import type { VideoPlayerProps } from '@/types/videoPlayer';

const FRAME_SIZE = { width: 480, height: 270 };
const FRAME_INTERVAL_MS = 40;
const OPAQUE_BLACK = 0xff000000;
const GRAY_MULTIPLIER = 0x010101;

function drawFrame(canvas: HTMLCanvasElement | null, { width, height, pixels }: GrayFrame): void {
  const image = new ImageData(width, height);
  const colors = new Uint32Array(image.data.buffer);
  pixels.forEach((luma, index) => {
    colors[index] = OPAQUE_BLACK | (luma * GRAY_MULTIPLIER);
  });
  canvas?.getContext('2d')?.putImageData(image, 0, 0);
}

/** Plays a fake clip with the renderer that also supplies the frames for its analysis. */
export function FakeClipPlayer({ uri, isPlaying, playbackRate }: VideoPlayerProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const timeSecRef = useRef(0);

  useEffect(() => {
    const clip = parseFakeClipUri(uri);
    const scene = createRunnerScene(clip.scene);
    const startSec = timeSecRef.current;
    const startMs = performance.now();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function drawNextFrame(): void {
      const playedSec = ((performance.now() - startMs) / MS_PER_SECOND) * playbackRate;
      timeSecRef.current = (startSec + playedSec) % clip.durationSec;
      drawFrame(canvasRef.current, renderRunnerFrame(scene, timeSecRef.current, FRAME_SIZE));
      if (isPlaying) timer = setTimeout(drawNextFrame, FRAME_INTERVAL_MS);
    }

    drawNextFrame();
    return () => clearTimeout(timer);
  }, [uri, isPlaying, playbackRate]);

  return (
    <canvas
      ref={canvasRef}
      {...FRAME_SIZE}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}
