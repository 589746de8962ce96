import type { FrameSize, GrayFrame } from '@/domain/form/types';
import { clamp } from '@/domain/math/clamp';

import { createRandom } from '../runs/createRandom';
import { BODY_HEIGHT_METERS, computeRunnerPose, type Limb, type Point } from './runnerPose';
import type { RunnerScene } from './runnerScene';

const GROUND_LEVEL_SHARE = 0.9;
const BUILDING_COUNT = 14;
/** How far beyond each edge of the frame a crossing runner turns. */
const TURN_DISTANCE_METERS = 2.5;

/** Luma values before exposure and noise. */
type Canvas = FrameSize & { values: Float32Array };

/** Draws the frame at `timeSec`. Equal arguments give equal pixels. */
export function renderRunnerFrame(scene: RunnerScene, timeSec: number, size: FrameSize): GrayFrame {
  const canvas = { ...size, values: new Float32Array(size.width * size.height) };
  const shake = computeShake(scene, timeSec);
  drawBackground(canvas, scene.seed, shake);
  if (scene.motion !== 'none') drawRunner(canvas, scene, timeSec, shake);
  return exposeCanvas(canvas, scene, timeSec);
}

function computeShake({ seed, shakePx }: RunnerScene, timeSec: number): Point {
  const random = createRandom(seed + 1);
  // Tremor near a running cadence is the hardest case for the analysis.
  const computeOffset = (): number =>
    shakePx *
    (0.6 * Math.sin(2 * Math.PI * (2.5 + random()) * timeSec) +
      0.4 * Math.sin(2 * Math.PI * (0.7 + 0.4 * random()) * timeSec));
  return { x: computeOffset(), y: computeOffset() };
}

function drawBackground(canvas: Canvas, seed: number, shake: Point): void {
  const { width, height } = canvas;
  const random = createRandom(seed);
  const horizonY = 0.78 * height + shake.y;
  canvas.values.fill(190 + 20 * random());
  for (let index = 0; index < BUILDING_COUNT; index++) {
    const left = ((index + 0.5 * random() - 0.3) * width) / BUILDING_COUNT + shake.x;
    const top = horizonY - height * (0.4 + 0.3 * random());
    const right = left + width * (0.07 + 0.03 * random());
    fillRectangle(canvas, { x: left, y: top }, { x: right, y: height }, 150 + 35 * random());
  }
  fillRectangle(canvas, { x: 0, y: horizonY }, { x: width, y: height }, 115 + 15 * random());
}

function fillRectangle(canvas: Canvas, from: Point, to: Point, luma: number): void {
  const computeOverlap = (index: number, start: number, end: number): number =>
    Math.min(index + 1, end) - Math.max(index, start);
  blendArea(canvas, from, to, luma, (x, y) => {
    return computeOverlap(x, from.x, to.x) * computeOverlap(y, from.y, to.y);
  });
}

function drawRunner(canvas: Canvas, scene: RunnerScene, timeSec: number, shake: Point): void {
  const random = createRandom(scene.seed + 2);
  const lumaByPart: Record<Limb['part'], number> = {
    skin: 80 + 20 * random(),
    shirt: 65 + 35 * random(),
    tights: 35 + 15 * random(),
  };
  const gaitTimeSec = timeSec + 5 * (1 + random());
  const scale = (scene.heightShare * Math.min(canvas.width, canvas.height)) / BODY_HEIGHT_METERS;
  const { offsetMeters, direction } = locateRunner(scene, gaitTimeSec, canvas.width / scale);
  const projectPoint = ({ x, y }: Point): Point => ({
    x: canvas.width / 2 + (offsetMeters + direction * x) * scale + shake.x,
    y: GROUND_LEVEL_SHARE * canvas.height - y * scale + shake.y,
  });
  for (const { from, to, radius, part } of computeRunnerPose(scene, gaitTimeSec)) {
    fillCapsule(canvas, projectPoint(from), projectPoint(to), radius * scale, lumaByPart[part]);
  }
}

function locateRunner(
  scene: RunnerScene,
  timeSec: number,
  viewWidthMeters: number,
): { offsetMeters: number; direction: number } {
  if (scene.motion === 'inPlace')
    return { offsetMeters: 0.08 * Math.sin(timeSec / 2), direction: 1 };
  const laneMeters = viewWidthMeters + 2 * TURN_DISTANCE_METERS;
  const laneCount = (scene.speedMetersPerSec * timeSec) / laneMeters;
  const direction = Math.floor(laneCount) % 2 === 0 ? 1 : -1;
  return { offsetMeters: direction * ((laneCount % 1) - 0.5) * laneMeters, direction };
}

function fillCapsule(canvas: Canvas, from: Point, to: Point, radius: number, luma: number): void {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const reach = radius + 1;
  const topLeft = { x: Math.min(from.x, to.x) - reach, y: Math.min(from.y, to.y) - reach };
  const bottomRight = { x: Math.max(from.x, to.x) + reach, y: Math.max(from.y, to.y) + reach };
  blendArea(canvas, topLeft, bottomRight, luma, (x, y) => {
    const offsetX = x + 0.5 - from.x;
    const offsetY = y + 0.5 - from.y;
    const along = clampUnit((offsetX * dx + offsetY * dy) / (dx * dx + dy * dy));
    const distance = Math.sqrt((offsetX - along * dx) ** 2 + (offsetY - along * dy) ** 2);
    return clampUnit(radius + 0.5 - distance);
  });
}

function blendArea(
  { values, width, height }: Canvas,
  from: Point,
  to: Point,
  luma: number,
  computeCoverage: (x: number, y: number) => number,
): void {
  for (let y = Math.max(0, Math.floor(from.y)); y < Math.min(height, to.y); y++) {
    for (let x = Math.max(0, Math.floor(from.x)); x < Math.min(width, to.x); x++) {
      const previous = values[y * width + x] ?? 0;
      values[y * width + x] = previous + (luma - previous) * computeCoverage(x, y);
    }
  }
}

function clampUnit(value: number): number {
  return clamp(value, 0, 1);
}

function exposeCanvas(canvas: Canvas, scene: RunnerScene, timeSec: number): GrayFrame {
  const random = createRandom(scene.seed * 100_003 + Math.round(timeSec * 1000));
  // A uniform value between -1 and 1 has a standard deviation of 1 / √3.
  const noiseAmplitude = scene.noiseLevel * Math.sqrt(3);
  const clamped = new Uint8ClampedArray(canvas.values.length);
  for (let index = 0; index < clamped.length; index++) {
    clamped[index] = (canvas.values[index] ?? 0) * scene.brightness + noiseAmplitude * random();
  }
  return { width: canvas.width, height: canvas.height, pixels: new Uint8Array(clamped.buffer) };
}
