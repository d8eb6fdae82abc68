import type { ApplicationReview } from '@farm/core/loans/review-schemas';

export type ReviewedField = ApplicationReview['fields'][number];

export const NOTICE_KINDS = [
  'foreignOverlap',
  'ownOverlap',
  'deleted',
  'redrawn',
  'changed',
] as const;

/** Summarises a field's overlaps and changes, in the order of `NOTICE_KINDS`. */
export function listNoticeKinds({ overlaps, changes }: ReviewedField) {
  const kinds = [
    ...overlaps.map(({ ownFieldName }) =>
      ownFieldName === null ? 'foreignOverlap' : 'ownOverlap',
    ),
    ...changes.map(({ kind }) => (kind === 'deleted' || kind === 'redrawn' ? kind : 'changed')),
  ];
  return NOTICE_KINDS.filter((kind) => kinds.includes(kind));
}
