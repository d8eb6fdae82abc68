import { Typography } from '@mui/material';
import { DateInput, RadioButtonGroupInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';

import { useFormats } from '../../i18n/use-formats';
import { useText } from '../../i18n/use-text';
import { InputRow } from '../../ui/input-row';
import { publicationSchema } from './campaign-values';

export function PublicationInputs() {
  const t = useText();
  const { timeZone } = useFormats();
  const publication = publicationSchema.parse(useWatch({ name: 'publication' }));
  const choices = publicationSchema.options.map((option) => ({
    id: option,
    name: t(`campaigns.publications.${option}`),
  }));

  return (
    <>
      <Typography variant="h6" component="h2">
        {t('campaigns.dates')}
      </Typography>
      <InputRow>
        <DateInput
          source="validFrom"
          label={t('campaigns.validFrom')}
          helperText={t('campaigns.validFromHint')}
        />
        <DateInput source="validTo" label={t('campaigns.validTo')} />
      </InputRow>
      <RadioButtonGroupInput
        source="publication"
        label={t('campaigns.phase')}
        choices={choices}
        helperText={t(publication === 'draft' ? 'campaigns.draftHint' : 'campaigns.noticeHint')}
      />
      {/* DateTimeInput would read the time in the browser's time zone. */}
      {publication === 'scheduled' && (
        <TextInput
          source="publishAt"
          type="datetime-local"
          label={t('campaigns.publishAt')}
          helperText={timeZone}
          slotProps={{ inputLabel: { shrink: true } }}
        />
      )}
    </>
  );
}
