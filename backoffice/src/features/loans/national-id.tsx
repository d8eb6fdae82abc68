import { Button, Stack, Typography } from '@mui/material';

import { useApiMutation } from '../../api/use-api-mutation';
import { useText } from '../../i18n/use-text';
import { ErrorAlert } from '../../ui/error-alert';

/** Hiding the ID or leaving the page discards it, so each reveal is a new, audited request. */
export function NationalId({
  applicationId,
  maskedId,
}: {
  applicationId: string;
  maskedId: string;
}) {
  const t = useText();
  const reveal = useApiMutation((api) => api.revealNationalId({ params: { id: applicationId } }));

  return (
    <Stack spacing={1}>
      <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', columnGap: 2 }}>
        <Typography
          aria-live="polite"
          translate="no"
          sx={{ fontFamily: 'monospace', whiteSpace: 'nowrap' }}
        >
          {reveal.data?.nationalId ?? maskedId}
        </Typography>
        <Button
          variant="outlined"
          size="small"
          loading={reveal.isPending}
          onClick={() => (reveal.isSuccess ? reveal.reset() : reveal.mutate())}
          sx={{ flexShrink: 0 }}
        >
          {t(reveal.isSuccess ? 'loans.hide' : 'loans.reveal')}
        </Button>
        <Typography variant="caption" color="textSecondary">
          {t('loans.revealHint')}
        </Typography>
      </Stack>
      <ErrorAlert error={reveal.error} />
    </Stack>
  );
}
