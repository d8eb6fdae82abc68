import { loanStaffRoutes } from '@farm/core/loans/staff-routes';
import type { StaffApplication } from '@farm/core/loans/staff-schemas';
import DownloadIcon from '@mui/icons-material/Download';
import { Button } from '@mui/material';

import { useApiMutation } from '../../api/use-api-mutation';
import { useLanguage } from '../../i18n/use-language';
import { useText } from '../../i18n/use-text';
import { ErrorAlert } from '../../ui/error-alert';

export function ExportButton({ application }: { application: StaffApplication }) {
  const t = useText();
  const language = useLanguage();
  const { id, referenceNumber } = application;
  const download = useApiMutation(async (api) => {
    const bytes = await api.exportApplication({ params: { id }, body: { language } });
    const type = loanStaffRoutes.exportApplication.response.contentType;
    saveFile(
      new File([new Uint8Array(bytes)], `${t('loans.pageTitle', { referenceNumber })}.zip`, {
        type,
      }),
    );
  });

  return (
    <>
      <ErrorAlert error={download.error} />
      <Button
        variant="outlined"
        startIcon={<DownloadIcon />}
        loading={download.isPending}
        onClick={() => download.mutate()}
        sx={{ flexShrink: 0 }}
      >
        {t('review.downloadExport')}
      </Button>
    </>
  );
}

function saveFile(file: File) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}
