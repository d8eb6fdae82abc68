import type { CampaignInput, StaffCampaign } from '@farm/core/campaigns/schemas';
import CampaignIcon from '@mui/icons-material/Campaign';

import type { StaffResource } from '../../api/staff-resource';
import { createFormPages } from '../../ui/form-pages';
import { CampaignForm } from './campaign-form';
import { CampaignList } from './campaign-list';

const FORM_WIDTH_PX = 1280;

export const campaignResource: StaffResource = {
  name: 'campaigns',
  access: 'editor',
  calls: {
    list: (api, query) => api.listAllCampaigns({ query }),
    get: (api, id) => api.getCampaign({ params: { id } }),
    create: (api, body: CampaignInput) => api.createCampaign({ body }),
    update: (api, id, body: StaffCampaign) => api.updateCampaign({ params: { id }, body }),
    delete: (api, id) => api.deleteCampaign({ params: { id } }),
  },
  pages: {
    icon: CampaignIcon,
    list: CampaignList,
    ...createFormPages(<CampaignForm />, FORM_WIDTH_PX),
  },
};
