import {
  DataTable,
  type DataTableProps,
  List,
  type ListProps,
  Pagination,
  useListContext,
} from 'react-admin';

import { useText } from '../i18n/use-text';
import { ErrorAlert } from './error-alert';

const PAGE_SIZE = 25;

type PagedTableProps = ListProps & Pick<DataTableProps, 'rowClick'>;

/** A resource's list page. Its children are `DataTable.Col`s with no `source`: the API sets the order. */
export function PagedTable({ children, rowClick, ...listProps }: PagedTableProps) {
  const t = useText();
  return (
    <List
      perPage={PAGE_SIZE}
      pagination={
        <Pagination
          rowsPerPageOptions={[]}
          labelDisplayedRows={({ page }) => t('ui.page', { pageNumber: page + 1 })}
        />
      }
      exporter={false}
      empty={false}
      error={<ListError />}
      {...listProps}
    >
      <DataTable bulkActionButtons={false} rowClick={rowClick}>
        {children}
      </DataTable>
    </List>
  );
}

function ListError() {
  const { error, refetch } = useListContext();
  return <ErrorAlert error={error} onRetry={refetch} />;
}
