import type { DisplayRow, Origin } from '@farm/core/record/display/display-types';
import PersonIcon from '@mui/icons-material/Person';
import SatelliteAltIcon from '@mui/icons-material/SatelliteAlt';
import { Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

import { useText } from '../../i18n/use-text';
import { Fact } from '../../ui/facts';

const ICON_BY_ORIGIN = { declared: PersonIcon, observed: SatelliteAltIcon };
const STYLE_BY_ORIGIN = {
  declared: { bgcolor: 'background.default', borderRadius: 1, p: 1.5 },
  observed: { borderTop: 1, borderColor: 'divider', pt: 1.5 },
};

interface RecordSectionProps {
  title: string;
  origin: Origin;
  children: ReactNode;
}

export function RecordSection({ title, origin, children }: RecordSectionProps) {
  const t = useText();
  const OriginIcon = ICON_BY_ORIGIN[origin];

  return (
    <Stack component="section" aria-label={title} spacing={1} sx={STYLE_BY_ORIGIN[origin]}>
      <Stack direction="row" spacing={0.5} sx={{ alignItems: 'center' }}>
        <Typography component="h3" sx={{ fontWeight: 'fontWeightBold', flexGrow: 1 }}>
          {title}
        </Typography>
        <OriginIcon fontSize="inherit" color="action" />
        <Typography variant="caption" color="textSecondary">
          {t(`record.origin.${origin}`)}
        </Typography>
      </Stack>
      {children}
    </Stack>
  );
}

export function RowFacts({ rows }: { rows: DisplayRow[] }) {
  return rows.map(({ label, value, note }) => (
    <Fact key={label} label={label}>
      {value}
      {note && (
        <Typography component="p" variant="caption" color="textSecondary">
          {note}
        </Typography>
      )}
    </Fact>
  ));
}
