import { Box, Typography } from '@mui/material';
import type { ReactNode } from 'react';

/** One row for each `Term`, with the labels in a column of their own. */
export function TermList({ children }: { children: ReactNode }) {
  return (
    <Box
      component="dl"
      sx={{
        display: 'grid',
        gridTemplateColumns: 'fit-content(45%) minmax(0, 1fr)',
        gap: '4px 24px',
        m: 0,
      }}
    >
      {children}
    </Box>
  );
}

export function Term({ label, children }: { label: string; children: ReactNode }) {
  return (
    <>
      <Typography component="dt" variant="body2" color="textSecondary">
        {label}
      </Typography>
      <Typography
        component="dd"
        variant="body2"
        sx={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}
      >
        {children}
      </Typography>
    </>
  );
}
