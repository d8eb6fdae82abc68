import AssignmentIcon from '@mui/icons-material/Assignment';

import type { StaffResource } from '../../api/staff-resource';
import { ApplicationPage } from './application-page';
import { ApplicationQueue } from './application-queue';

export const applicationResource: StaffResource = {
  name: 'applications',
  access: 'creditOfficer',
  calls: {
    list: (api, { limit, cursor, ...filter }) =>
      api.searchApplications({ query: { limit, cursor }, body: filter }),
    get: (api, id) => api.getApplication({ params: { id } }),
  },
  pages: { icon: AssignmentIcon, list: ApplicationQueue, show: ApplicationPage },
};
