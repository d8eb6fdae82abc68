export interface Ids {
  /** A random UUID. A record that gets its id on the phone can be sent twice and stored once. */
  createId: () => string;
}
