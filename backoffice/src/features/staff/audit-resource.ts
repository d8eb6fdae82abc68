import HistoryIcon from '@mui/icons-material/History';

import type { StaffResource } from '../../api/staff-resource';
import { AuditList } from './audit-list';

export const auditResource: StaffResource = {
  name: 'audit',
  access: 'admin',
  calls: { list: (api, query) => api.listAuditEntries({ query }) },
  pages: { icon: HistoryIcon, list: AuditList },
};
