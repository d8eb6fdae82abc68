import type { PriceInput, StaffPrice } from '@farm/core/prices/schemas';
import ShowChartIcon from '@mui/icons-material/ShowChart';
import { Route } from 'react-router';

import type { StaffResource } from '../../api/staff-resource';
import { createFormPages } from '../../ui/form-pages';
import { PriceImportPage } from './import/price-import-page';
import { PriceForm } from './price-form';
import { PriceList } from './price-list';

export const priceResource: StaffResource = {
  name: 'prices',
  access: 'editor',
  calls: {
    list: (api, query) => api.listAllPrices({ query }),
    get: (api, id) => api.getPrice({ params: { id } }),
    create: (api, body: PriceInput) => api.createPrice({ body }),
    update: (api, id, body: StaffPrice) => api.updatePrice({ params: { id }, body }),
    delete: (api, id) => api.deletePrice({ params: { id } }),
  },
  pages: {
    icon: ShowChartIcon,
    list: PriceList,
    ...createFormPages(<PriceForm />),
    children: <Route path="import" element={<PriceImportPage />} />,
  },
};
