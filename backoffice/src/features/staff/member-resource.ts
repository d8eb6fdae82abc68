import GroupIcon from '@mui/icons-material/Group';

import type { StaffResource } from '../../api/staff-resource';
import { MemberList } from './member-list';

export const memberResource: StaffResource = {
  name: 'members',
  access: 'admin',
  calls: { list: (api, query) => api.listStaffMembers({ query }) },
  pages: { icon: GroupIcon, list: MemberList },
};
