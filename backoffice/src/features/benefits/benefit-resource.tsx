import type { BenefitInput, StaffBenefit } from '@farm/core/score/schemas';
import WorkspacePremiumIcon from '@mui/icons-material/WorkspacePremium';

import type { StaffResource } from '../../api/staff-resource';
import { createFormPages } from '../../ui/form-pages';
import { BenefitForm } from './benefit-form';
import { BenefitList } from './benefit-list';

export const benefitResource: StaffResource = {
  name: 'benefits',
  access: 'editor',
  calls: {
    list: async (api) => ({ items: await api.listAllBenefits(), nextCursor: null }),
    get: (api, id) => api.getBenefit({ params: { id } }),
    create: (api, body: BenefitInput) => api.createBenefit({ body }),
    update: (api, id, body: StaffBenefit) => api.updateBenefit({ params: { id }, body }),
    delete: (api, id) => api.deleteBenefit({ params: { id } }),
  },
  pages: { icon: WorkspacePremiumIcon, list: BenefitList, ...createFormPages(<BenefitForm />) },
};
