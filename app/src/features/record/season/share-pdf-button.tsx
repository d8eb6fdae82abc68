import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Field } from '@farm/core/fields/schemas';
import { recordRoutes } from '@farm/core/record/routes';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../../api/api-context';
import { useLanguage } from '../../../i18n/use-language';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/button';
import { useErrorToast } from '../../../ui/toast';
import { buildFileName } from '../file-name';

export function SharePdfButton({
  field,
  seasonStart,
}: {
  field: Field;
  seasonStart: CalendarDate;
}) {
  const { t } = useTranslation();
  const api = useApi();
  const { files } = useServices();
  const language = useLanguage();

  async function sharePdf() {
    const bytes = await api.getSeasonPdf({
      params: { id: field.id },
      query: { seasonStart, language },
    });
    await files.shareFile({
      name: buildFileName([t('record.labels.title'), field.name, seasonStart], 'pdf'),
      mediaType: recordRoutes.getSeasonPdf.response.contentType,
      content: new Uint8Array(bytes),
    });
  }
  const { mutate, isPending } = useMutation({ mutationFn: sharePdf, onError: useErrorToast() });

  return (
    <Button
      kind="main"
      icon="export-variant"
      label={t('record.season.sharePdf')}
      isLoading={isPending}
      onPress={mutate}
    />
  );
}
