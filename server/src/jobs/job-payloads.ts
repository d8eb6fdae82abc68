type NoPayload = Record<string, never>;

/** Every job by name. A feature reaches one that it may not import by queueing that one's job. */
export interface JobPayloads {
  /** Deletes expired codes, sessions and rate limit counters. */
  purgeExpiredCredentials: NoPayload;
  /** Reads the imagery of every field that is new or redrawn. */
  readFieldHistories: NoPayload;
  /** Looks for new satellite passes, and queues whatever imagery work is unfinished. */
  sweepImagery: NoPayload;
  /** Brings zones up to date after the fields' scenes, boundary or seasons changed. */
  updateZones: { fieldIds: string[] };
  /** Queues unfinished zone work, and closes zones that are out of date. */
  sweepZones: NoPayload;
}

export type JobName = keyof JobPayloads;
