import type { Page, PageQuery } from '@farm/core/api/route';
import type { StaffApi } from '@farm/core/api/staff-route-table';
import type { StaffRole } from '@farm/core/staff/roles';
import type { RaRecord, ResourceProps } from 'react-admin';

/**
 * The API calls behind a resource's pages. They are declared as methods, so that a resource can
 * narrow `query` to its list's filters and `values` to the output of its form's schema.
 */
interface ResourceCalls {
  list(api: StaffApi, query: PageQuery): Promise<Page<RaRecord>>;
  get?(api: StaffApi, id: string): Promise<RaRecord>;
  create?(api: StaffApi, values: object): Promise<RaRecord>;
  update?(api: StaffApi, id: string, values: object): Promise<RaRecord>;
  delete?(api: StaffApi, id: string): Promise<void>;
}

/** One entry of the menu. Its label is the message `resources.<name>.name`. */
export interface StaffResource {
  name: string;
  access: StaffRole;
  calls: ResourceCalls;
  pages: Omit<ResourceProps, 'name'>;
}
