import type { FieldRecord } from '@farm/core/record/schemas';
import type { Language } from '@farm/core/text/language';

/** Plain data, as it is copied to a worker thread. */
export interface RecordPdfInput {
  records: FieldRecord[];
  language: Language;
  producerName: string;
  /** The number of the application that froze `records`. Absent for a current record. */
  referenceNumber?: number;
}
