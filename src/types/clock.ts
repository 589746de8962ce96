export interface Clock {
  /** Epoch milliseconds. */
  now: () => number;
  /** The phone's current IANA time zone. */
  getTimeZone: () => string;
}
