import { Button, Stack } from '@mui/material';
import { TextInput } from 'react-admin';

import { useText } from '../../i18n/use-text';
import { ErrorAlert } from '../../ui/error-alert';

interface CodeStepProps {
  submitLabel: string;
  mutation: { isPending: boolean; error: Error | null };
}

/** The end of a form that signs in: the TOTP code, the server's refusal and the submit button. */
export function CodeStep({ submitLabel, mutation }: CodeStepProps) {
  const t = useText();
  return (
    <>
      <TextInput
        source="code"
        label={t('auth.code')}
        helperText={t('auth.codeHint')}
        autoComplete="one-time-code"
        slotProps={{ htmlInput: { inputMode: 'numeric' } }}
        // Authenticators show the code in two groups.
        parse={(text: string) => text.replaceAll(' ', '')}
      />
      <Stack spacing={2} sx={{ mt: 2 }}>
        <ErrorAlert error={mutation.error} />
        <Button type="submit" variant="contained" size="large" loading={mutation.isPending}>
          {submitLabel}
        </Button>
      </Stack>
    </>
  );
}
