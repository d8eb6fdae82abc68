/** Business time. Queue times, rate limits and request timeouts use real time instead. */
export interface Clock {
  now: () => Date;
}
