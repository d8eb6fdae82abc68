type NoPayload = Record<string, never>;

/** Refers to a row of `field_batches`. Queue such a job with `enqueueFieldJob`. */
export interface FieldBatchPayload {
  batchId: string;
}

/** Every job by name. A feature reaches one that it may not import by queueing that one's job. */
export interface JobPayloads {
  /** Makes the jobs of dead workers available to the living ones. */
  unlockAbandonedJobs: NoPayload;
  /** Deletes expired codes, sessions and rate limit counters. */
  purgeExpiredCredentials: NoPayload;
  /** Deletes the stored files that no record refers to. */
  purgeOrphanFiles: NoPayload;
  /** Reads the newest imagery of fields that are new or redrawn. */
  readFieldHistories: NoPayload;
  /** Reads the next period of older imagery, within the daily byte budget. */
  readOlderHistories: NoPayload;
  /** Looks for new satellite passes, and queues whatever imagery work is unfinished. */
  sweepImagery: NoPayload;
  /** Reads one catalogue item for all the fields that it covers. */
  readImageryItem: { itemId: string };
  /** Brings zones up to date after the fields' scenes, boundary or seasons changed. */
  updateZones: FieldBatchPayload;
  /** Works out the likely cause of the fields' zones from the water balance. */
  updateZoneCauses: FieldBatchPayload;
  /** Queues unfinished zone work, and closes zones that are out of date. */
  sweepZones: NoPayload;
  /** Queues `checkClimate` from the bank's morning until the day's check is complete. */
  sweepAlerts: NoPayload;
  /** Raises the climate alerts of the locations that have not been checked today. */
  checkClimate: NoPayload;
  /** Sends the next batch of waiting pushes. */
  sendPushes: NoPayload;
  /** Reads the receipts of accepted pushes, and deletes dead tokens. */
  checkPushReceipts: NoPayload;
  /** Deletes notifications beyond the retention period. */
  purgeNotifications: NoPayload;
  /** Sends the next batch of notices for the campaigns that have been published. */
  announceCampaigns: NoPayload;
  /** Writes the waiting exports of applications to the bank's archive. */
  archiveApplications: NoPayload;
}

export type JobName = keyof JobPayloads;
