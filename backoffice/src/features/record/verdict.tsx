import type { DisplayVerdict } from '@farm/core/record/display/display-types';
import type { Verdict } from '@farm/core/record/phenology/schemas';
import CheckIcon from '@mui/icons-material/Check';
import CloseIcon from '@mui/icons-material/Close';
import QuestionMarkIcon from '@mui/icons-material/QuestionMark';
import { Chip, type ChipProps, Stack, Typography } from '@mui/material';

const STYLE_BY_VERDICT: Record<Verdict, Pick<ChipProps, 'icon' | 'color' | 'variant'>> = {
  seen: { icon: <CheckIcon />, color: 'primary', variant: 'outlined' },
  notSeen: { icon: <CloseIcon />, color: 'warning' },
  cannotTell: { icon: <QuestionMarkIcon /> },
};

export function VerdictChip({ verdict, label }: DisplayVerdict) {
  return <Chip size="small" label={label} {...STYLE_BY_VERDICT[verdict]} />;
}

export function VerdictWithReason(check: DisplayVerdict) {
  return (
    <Stack direction="row" sx={{ flexWrap: 'wrap', alignItems: 'center', gap: '4px 8px' }}>
      <VerdictChip {...check} />
      <Typography variant="body2">{check.reason}</Typography>
    </Stack>
  );
}
