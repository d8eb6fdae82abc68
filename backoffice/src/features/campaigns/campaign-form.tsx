import { isPublished } from '@farm/core/campaigns/campaign-rules';
import { campaignKindSchema, type StaffCampaign } from '@farm/core/campaigns/schemas';
import { languageSchema } from '@farm/core/text/language';
import { Box, Typography } from '@mui/material';
import {
  BooleanInput,
  RadioButtonGroupInput,
  RecordContextProvider,
  TextInput,
  useRecordContext,
} from 'react-admin';

import { useFormats } from '../../i18n/use-formats';
import { useLanguage } from '../../i18n/use-language';
import { useText } from '../../i18n/use-text';
import { InputRow } from '../../ui/input-row';
import { RecordForm } from '../../ui/record-form';
import { CampaignPreview } from './campaign-preview';
import { createFormSchema, NEW_CAMPAIGN_VALUES, toFormValues } from './campaign-values';
import { LimitInputs, RateInputs } from './offer-inputs';
import { PublicationInputs } from './publication-inputs';

export function CampaignForm() {
  const t = useText();
  const { timeZone } = useFormats();
  const schema = createFormSchema(useLanguage(), timeZone);
  const campaign = useRecordContext<StaffCampaign>();
  const kindChoices = campaignKindSchema.options.map((kind) => ({
    id: kind,
    name: t(`campaigns.kinds.${kind}`),
  }));

  return (
    <RecordContextProvider value={campaign && toFormValues(campaign, timeZone)}>
      <RecordForm
        schema={schema}
        defaultValues={NEW_CAMPAIGN_VALUES}
        isDeletable={campaign && !isPublished(campaign.phase)}
      >
        <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'start', gap: 3, width: '100%' }}>
          <Box sx={{ flex: '1 1 420px', '& > h2': { my: 1 } }}>
            <RadioButtonGroupInput
              source="kind"
              label={t('campaigns.kind')}
              choices={kindChoices}
              helperText={false}
            />
            <BooleanInput source="appOnly" label={t('campaigns.appOnly')} helperText={false} />
            <Typography variant="h6" component="h2">
              {t('campaigns.texts')}
            </Typography>
            <TextInputs property="title" minRows={1} />
            <TextInputs property="summary" minRows={2} />
            <TextInputs property="terms" minRows={5} />
            <RateInputs />
            <LimitInputs />
            <PublicationInputs />
          </Box>
          <CampaignPreview />
        </Box>
      </RecordForm>
    </RecordContextProvider>
  );
}

function TextInputs({
  property,
  minRows,
}: {
  property: 'title' | 'summary' | 'terms';
  minRows: number;
}) {
  const t = useText();
  return (
    <InputRow>
      {languageSchema.options.map((language) => (
        <TextInput
          key={language}
          source={`texts.${language}.${property}`}
          label={t(`editing.inLanguage.${language}`, { label: t(`campaigns.${property}`) })}
          multiline={minRows > 1}
          minRows={minRows}
        />
      ))}
    </InputRow>
  );
}
