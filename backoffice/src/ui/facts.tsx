import { Box, Typography } from '@mui/material';
import type { ReactNode } from 'react';

export function Facts({ children }: { children: ReactNode }) {
  return (
    <Box
      component="dl"
      sx={{
        display: 'grid',
        gridTemplateColumns: 'repeat(auto-fill, minmax(140px, 1fr))',
        gap: 2,
        m: 0,
      }}
    >
      {children}
    </Box>
  );
}

interface FactProps {
  label: string;
  /** Takes a whole row of `Facts`. */
  isWide?: boolean;
  children: ReactNode;
}

export function Fact({ label, isWide = false, children }: FactProps) {
  return (
    <Box sx={{ gridColumn: isWide ? '1 / -1' : 'auto' }}>
      <Typography component="dt" variant="caption" color="textSecondary">
        {label}
      </Typography>
      <Typography component="dd" sx={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
        {children}
      </Typography>
    </Box>
  );
}
