import ChevronLeftIcon from '@mui/icons-material/ChevronLeft';
import ChevronRightIcon from '@mui/icons-material/ChevronRight';
import { IconButton, Stack, Typography } from '@mui/material';
import { useListPaginationContext } from 'react-admin';

import { useText } from '../i18n/use-text';

/** Without a total, react-admin's own pagination counts a short last page as a full one. */
export function PageButtons() {
  const t = useText();
  const { page, setPage, hasNextPage } = useListPaginationContext();
  if (page === 1 && !hasNextPage) return null;

  return (
    <Stack direction="row" spacing={1} sx={{ alignItems: 'center', justifyContent: 'end', mt: 1 }}>
      <IconButton
        aria-label={t('ui.previousPage')}
        disabled={page === 1}
        onClick={() => setPage(page - 1)}
      >
        <ChevronLeftIcon />
      </IconButton>
      <Typography>{t('ui.page', { pageNumber: page })}</Typography>
      <IconButton
        aria-label={t('ui.nextPage')}
        disabled={!hasNextPage}
        onClick={() => setPage(page + 1)}
      >
        <ChevronRightIcon />
      </IconButton>
    </Stack>
  );
}
