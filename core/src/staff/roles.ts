import { z } from 'zod';

export const staffRoleSchema = z.enum(['admin', 'creditOfficer', 'editor'], 'required');

export type StaffRole = z.infer<typeof staffRoleSchema>;

/** An admin may do all that the other roles may. */
export function canActAs(role: StaffRole, requiredRole: StaffRole): boolean {
  return role === requiredRole || role === 'admin';
}
