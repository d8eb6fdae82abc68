import { buildInvitationUrl } from '@farm/core/staff/back-office-url';
import type { Invitation } from '@farm/core/staff/schemas';
import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
  TextField,
} from '@mui/material';
import { useMutation } from '@tanstack/react-query';

import { useFormats } from '../../i18n/use-formats';
import { useText } from '../../i18n/use-text';

interface InvitationLinkDialogProps {
  invitation: Invitation;
  onClose: () => void;
}

export function InvitationLinkDialog({ invitation, onClose }: InvitationLinkDialogProps) {
  const t = useText();
  const { formatDateTime } = useFormats();
  const url = buildInvitationUrl(location.origin, invitation.token);
  const copy = useMutation({ mutationFn: () => navigator.clipboard.writeText(url) });

  return (
    <Dialog open fullWidth>
      <DialogTitle>{t('staff.linkTitle')}</DialogTitle>
      <DialogContent>
        <DialogContentText sx={{ mb: 2 }}>
          {t('staff.linkHint', {
            email: invitation.member.email,
            expiry: formatDateTime(invitation.expiresAt),
          })}
        </DialogContentText>
        <TextField
          label={t('staff.link')}
          value={url}
          error={copy.isError}
          helperText={copy.isError && t('staff.copyFailed')}
          onFocus={(event) => event.target.select()}
          slotProps={{ htmlInput: { readOnly: true } }}
        />
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>{t('ui.close')}</Button>
        <Button variant="contained" onClick={() => copy.mutate()}>
          {t(copy.isSuccess ? 'staff.copied' : 'staff.copyLink')}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
