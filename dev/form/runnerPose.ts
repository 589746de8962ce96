import type { RunnerScene } from './runnerScene';

/** Metres: `x` forward of the hip, `y` above the ground. */
export type Point = { x: number; y: number };
export type Limb = { from: Point; to: Point; radius: number; part: 'skin' | 'shirt' | 'tights' };

export const BODY_HEIGHT_METERS = 1.75;
const GRAVITY = 9.81;
const LEG_SEGMENT_METERS = 0.46;
const LANDING_HIP_METERS = 0.9;
const WALK_BOUNCE_METERS = 0.025;
const WALK_CONTACT_SHARE = 1.2;
const SWING_LIFT_METERS = { run: 0.36, walk: 0.08, jump: 0.1 };

type Contact = { startSec: number; durationSec: number };

/** Returns the limbs at `timeSec`, back to front. */
export function computeRunnerPose(scene: RunnerScene, timeSec: number): Limb[] {
  const hip = { x: 0, y: LANDING_HIP_METERS + computeHipRise(scene, timeSec) };
  const shoulder = { x: 0.06, y: hip.y + 0.5 };
  const head = { x: 0.1, y: hip.y + 0.73 };
  const [firstContact, secondContact] = listContacts(scene);
  const farFoot = computeFoot(scene, firstContact, timeSec);
  const nearFoot = computeFoot(scene, secondContact, timeSec);
  return [
    ...buildArm(shoulder, -farFoot.x),
    ...buildLeg(hip, farFoot),
    ...buildLeg(hip, nearFoot),
    { from: { x: 0, y: hip.y + 0.1 }, to: shoulder, radius: 0.125, part: 'shirt' },
    { from: { x: head.x, y: head.y - 0.04 }, to: head, radius: 0.1, part: 'skin' },
    ...buildArm(shoulder, -nearFoot.x),
  ];
}

function getStrideSec(scene: RunnerScene): number {
  return 120 / scene.cadence;
}

function listContacts(scene: RunnerScene): [Contact, Contact] {
  const stepSec = getStrideSec(scene) / 2;
  const meanSec = stepSec * (scene.gait === 'walk' ? WALK_CONTACT_SHARE : scene.contactShare);
  const offsetSec = (meanSec * scene.contactDifferencePct) / 200;
  return [
    { startSec: 0, durationSec: meanSec + offsetSec },
    { startSec: stepSec + offsetSec, durationSec: meanSec - offsetSec },
  ];
}

function getSecSinceStrike(scene: RunnerScene, contact: Contact, timeSec: number): number {
  const strideSec = getStrideSec(scene);
  return (((timeSec - contact.startSec) % strideSec) + strideSec) % strideSec;
}

/** Running is a half-sine ground force followed by free flight. Walking peaks at mid-stance. */
function computeHipRise(scene: RunnerScene, timeSec: number): number {
  const stepSec = getStrideSec(scene) / 2;
  if (scene.gait === 'walk') {
    const stepsSinceMidStance = timeSec / stepSec - WALK_CONTACT_SHARE / 2;
    return WALK_BOUNCE_METERS * Math.cos(2 * Math.PI * stepsSinceMidStance);
  }
  const [first, second] = listContacts(scene);
  const contact = getSecSinceStrike(scene, first, timeSec) < second.startSec ? first : second;
  const elapsedSec = getSecSinceStrike(scene, contact, timeSec);
  const takeoffSpeed = (GRAVITY * stepSec * (1 - scene.contactShare)) / 2;
  const flightSec = elapsedSec - contact.durationSec;
  if (flightSec > 0) return takeoffSpeed * flightSec - (GRAVITY * flightSec ** 2) / 2;

  const halfImpulse = takeoffSpeed + (GRAVITY * contact.durationSec) / 2;
  const angularRate = Math.PI / contact.durationSec;
  const lift = halfImpulse * (elapsedSec - Math.sin(angularRate * elapsedSec) / angularRate);
  return lift - takeoffSpeed * elapsedSec - (GRAVITY * elapsedSec ** 2) / 2;
}

function computeFoot(scene: RunnerScene, contact: Contact, timeSec: number): Point {
  if (scene.gait === 'jump') return { x: 0, y: Math.max(0, computeHipRise(scene, timeSec)) };
  const elapsedSec = getSecSinceStrike(scene, contact, timeSec);
  const travel = Math.min(0.8, scene.speedMetersPerSec * contact.durationSec);
  const strikeX = 0.4 * travel;
  if (elapsedSec < contact.durationSec) {
    return { x: strikeX - (travel * elapsedSec) / contact.durationSec, y: 0 };
  }
  const swing = (elapsedSec - contact.durationSec) / (getStrideSec(scene) - contact.durationSec);
  const overshoot = 0.2 * Math.sin(2 * Math.PI * swing);
  return {
    x: strikeX - travel * ((1 + Math.cos(Math.PI * swing)) / 2 + overshoot),
    y: SWING_LIFT_METERS[scene.gait] * Math.sin(Math.PI * swing ** 0.8),
  };
}

function buildLeg(hip: Point, foot: Point): Limb[] {
  const ankle = { x: foot.x, y: foot.y + 0.05 };
  const [dx, dy] = [ankle.x - hip.x, ankle.y - hip.y];
  const length = Math.hypot(dx, dy);
  const bend = Math.sqrt(Math.max(0, LEG_SEGMENT_METERS ** 2 - (length / 2) ** 2)) / length;
  const knee = { x: hip.x + dx / 2 - dy * bend, y: hip.y + dy / 2 + dx * bend };
  return [
    { from: hip, to: knee, radius: 0.085, part: 'tights' },
    { from: knee, to: ankle, radius: 0.055, part: 'tights' },
    { from: ankle, to: { x: ankle.x + 0.15, y: ankle.y }, radius: 0.045, part: 'skin' },
  ];
}

function buildArm(shoulder: Point, reach: number): Limb[] {
  const angle = 1.3 * reach - 0.35;
  const elbow = { x: shoulder.x + 0.28 * Math.sin(angle), y: shoulder.y - 0.28 * Math.cos(angle) };
  const hand = { x: elbow.x + 0.27 * Math.cos(angle), y: elbow.y + 0.27 * Math.sin(angle) };
  return [
    { from: shoulder, to: elbow, radius: 0.05, part: 'shirt' },
    { from: elbow, to: hand, radius: 0.04, part: 'skin' },
  ];
}
