import { Card, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

/** A step's buttons, which stay in view while its tables scroll. */
export function ActionBar({ status, children }: { status?: ReactNode; children: ReactNode }) {
  return (
    <Card sx={{ position: 'sticky', bottom: 0, zIndex: 2 }}>
      <Stack
        direction="row"
        sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 1.5, px: 2, py: 1.5 }}
      >
        <Typography component="div" role="status" sx={{ flex: '1 1 200px' }}>
          {status}
        </Typography>
        {children}
      </Stack>
    </Card>
  );
}
