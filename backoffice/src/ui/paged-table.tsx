import { TableContainer } from '@mui/material';
import { DataTable, type DataTableProps, List, type ListProps, useListContext } from 'react-admin';

import { ErrorAlert, SILENT_QUERY_OPTIONS } from './error-alert';
import { PageButtons } from './page-buttons';

const PAGE_SIZE = 25;

type PagedTableProps = ListProps & Pick<DataTableProps, 'rowClick'>;

/** A resource's list page. Its children are `DataTable.Col`s with no `source`: the API sets the order. */
export function PagedTable({ children, rowClick, ...listProps }: PagedTableProps) {
  return (
    <List
      perPage={PAGE_SIZE}
      pagination={<PageButtons />}
      exporter={false}
      empty={false}
      error={<ListError />}
      queryOptions={SILENT_QUERY_OPTIONS}
      {...listProps}
    >
      <TableContainer tabIndex={0}>
        <DataTable bulkActionButtons={false} rowClick={rowClick}>
          {children}
        </DataTable>
      </TableContainer>
    </List>
  );
}

function ListError() {
  const { error, refetch } = useListContext();
  return <ErrorAlert error={error} onRetry={refetch} />;
}
