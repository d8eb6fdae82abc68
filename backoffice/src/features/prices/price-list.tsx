import type { StaffPrice } from '@farm/core/prices/schemas';
import AddIcon from '@mui/icons-material/Add';
import UploadFileIcon from '@mui/icons-material/UploadFile';
import {
  Button,
  CloneButton,
  CreateButton,
  DataTable,
  DateInput,
  SelectInput,
  TextInput,
  TopToolbar,
} from 'react-admin';
import { Link } from 'react-router';

import { useFormats } from '../../i18n/use-formats';
import { useText } from '../../i18n/use-text';
import { PagedTable } from '../../ui/paged-table';
import { RowLink } from '../../ui/row-link';
import { useCropChoices } from './use-crop-choices';

const Column = DataTable.Col<StaffPrice>;

export function PriceList() {
  const t = useText();
  const { formatDate, formatLira } = useFormats();
  const cropChoices = useCropChoices();
  const filters = [
    <TextInput key="search" source="search" label={t('prices.search')} alwaysOn />,
    <SelectInput
      key="crop"
      source="crop"
      label={t('prices.crop')}
      choices={cropChoices}
      emptyText={t('ui.all')}
      alwaysOn
    />,
    <DateInput key="date" source="date" label={t('prices.date')} alwaysOn />,
  ];
  const actions = (
    <TopToolbar>
      <Button component={Link} to="/prices/import" label={t('priceImport.title')}>
        <UploadFileIcon />
      </Button>
      <CreateButton />
    </TopToolbar>
  );

  return (
    <PagedTable rowClick="edit" filters={filters} actions={actions}>
      <Column
        label={t('prices.date')}
        render={({ date }) => <RowLink type="edit">{formatDate(date)}</RowLink>}
      />
      <Column label={t('prices.crop')} render={({ crop }) => t(`crops.${crop}`)} />
      <Column label={t('prices.market')} render={({ market }) => market} />
      <Column label={t('prices.grade')} render={({ grade }) => grade} />
      <Column
        label={t('prices.pricePerKg')}
        align="right"
        render={({ pricePerKg }) => formatLira(pricePerKg)}
      />
      <Column
        align="right"
        render={({ id, crop, market, grade }) => (
          <CloneButton
            record={{ id, crop, market, grade }}
            label={t('prices.addToSeries')}
            icon={<AddIcon />}
          />
        )}
      />
    </PagedTable>
  );
}
