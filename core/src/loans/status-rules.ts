import { z } from 'zod';

export const applicationStatusSchema = z.enum([
  'draft',
  'submitted',
  'underReview',
  'approved',
  'rejected',
  'withdrawn',
]);

export type ApplicationStatus = z.infer<typeof applicationStatusSchema>;

export type Actor = 'owner' | 'staff';

const NEXT_STATUSES: Record<Actor, Partial<Record<ApplicationStatus, ApplicationStatus[]>>> = {
  owner: { draft: ['submitted', 'withdrawn'] },
  staff: {
    submitted: ['underReview', 'approved', 'rejected', 'withdrawn'],
    underReview: ['approved', 'rejected', 'withdrawn'],
  },
};

/** The statuses to which `actor` may move an application that has `status`. */
export function listNextStatuses(actor: Actor, status: ApplicationStatus): ApplicationStatus[] {
  return NEXT_STATUSES[actor][status] ?? [];
}

/** A person has at most one open application for each campaign, and one without a campaign. */
export function isOpenStatus(status: ApplicationStatus): boolean {
  return status === 'draft' || status === 'submitted' || status === 'underReview';
}
