import { Box } from '@mui/material';
import type { ReactNode } from 'react';

/** Equal columns, which stack when they do not fit. */
export function InputRow({ children }: { children: ReactNode }) {
  return (
    <Box
      sx={{
        display: 'grid',
        gridTemplateColumns: 'repeat(auto-fit, minmax(160px, 1fr))',
        columnGap: 2,
        width: '100%',
      }}
    >
      {children}
    </Box>
  );
}
