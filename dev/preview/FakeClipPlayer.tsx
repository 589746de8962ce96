import { type ReactElement, useEffect, useRef } from 'react';

import { parseFakeClipUri } from '../fakeClip';
import { renderRunnerFrame } from '../form/renderRunnerFrame';
import { createRunnerScene, type RunnerScene } from '../form/runnerScene';
import { MS_PER_SECOND } from '@/domain/calendar/localDate';
import type { VideoPlayerProps } from '@/types/videoPlayer';

const MAX_SIDE_PX = 560;
const FRAME_INTERVAL_MS = 40;
const OPAQUE_BLACK = 0xff000000;
const GRAY_MULTIPLIER = 0x010101;

/** Draws in the canvas's own aspect ratio, as a camera held that way would film. */
function drawFrame(canvas: HTMLCanvasElement, scene: RunnerScene, timeSec: number): void {
  const scale = MAX_SIDE_PX / Math.max(canvas.clientWidth, canvas.clientHeight);
  const width = Math.round(canvas.clientWidth * scale);
  const height = Math.round(canvas.clientHeight * scale);
  const image = new ImageData(width, height);
  const colors = new Uint32Array(image.data.buffer);
  renderRunnerFrame(scene, timeSec, { width, height }).pixels.forEach((luma, index) => {
    colors[index] = OPAQUE_BLACK | (luma * GRAY_MULTIPLIER);
  });
  canvas.width = width;
  canvas.height = height;
  canvas.getContext('2d')?.putImageData(image, 0, 0);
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
      // A screen that is lower in the stack has no size.
      if (canvasRef.current?.clientHeight) drawFrame(canvasRef.current, scene, timeSecRef.current);
      if (isPlaying) timer = setTimeout(drawNextFrame, FRAME_INTERVAL_MS);
    }

    drawNextFrame();
    return () => clearTimeout(timer);
  }, [uri, isPlaying, playbackRate]);

  return <canvas ref={canvasRef} style={{ position: 'absolute', width: '100%', height: '100%' }} />;
}
