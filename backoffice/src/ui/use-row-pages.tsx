import { TablePagination } from '@mui/material';
import { useState } from 'react';

import { useFormats } from '../i18n/use-formats';
import { useText } from '../i18n/use-text';

/** Pages rows that are all in memory. `pagination` is null while they fit on one page. */
export function useRowPages<Row>(rows: Row[], pageSize: number) {
  const t = useText();
  const { formatNumber } = useFormats();
  const [requestedPageIndex, setPageIndex] = useState(0);
  const lastPageIndex = Math.max(0, Math.ceil(rows.length / pageSize) - 1);
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);

  const pagination =
    lastPageIndex === 0 ? null : (
      <TablePagination
        component="div"
        count={rows.length}
        page={pageIndex}
        rowsPerPage={pageSize}
        rowsPerPageOptions={[pageSize]}
        labelDisplayedRows={({ from, to, count }) =>
          `${formatNumber(from)}–${formatNumber(to)} / ${formatNumber(count)}`
        }
        getItemAriaLabel={(type) => t(type === 'next' ? 'ui.nextPage' : 'ui.previousPage')}
        onPageChange={(_event, index) => setPageIndex(index)}
      />
    );

  return {
    pageRows: rows.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize),
    pagination,
    showFirstPage: () => setPageIndex(0),
  };
}
