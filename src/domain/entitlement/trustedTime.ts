/** One instant in epoch milliseconds, on the server's timeline and on the device clock. */
export interface TimeAnchor {
  trustedAt: number;
  deviceAt: number;
}

/** The current time on the server's timeline. Only forward movement of the device clock counts. */
export function getTrustedTime(anchor: TimeAnchor, deviceNow: number): number {
  return anchor.trustedAt + Math.max(0, deviceNow - anchor.deviceAt);
}

/**
 * Moves the anchor to `deviceNow`. After the device clock is set back, trusted time continues
 * from where it was, where a plain maximum would stay constant until the device clock exceeded it.
 */
export function advanceTimeAnchor(anchor: TimeAnchor, deviceNow: number): TimeAnchor {
  return { trustedAt: getTrustedTime(anchor, deviceNow), deviceAt: deviceNow };
}
