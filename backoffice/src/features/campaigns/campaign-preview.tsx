import { languageSchema } from '@farm/core/text/language';
import { Stack, ToggleButton, ToggleButtonGroup, Typography } from '@mui/material';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useLanguage } from '../../i18n/use-language';
import { useText } from '../../i18n/use-text';
import { PreviewCard } from './preview-card';
import { createPreviewSchema } from './preview-schema';
import { PreviewTerms } from './preview-terms';

const PHONE_WIDTH_PX = 360;

export function CampaignPreview() {
  const t = useText();
  const editorLanguage = useLanguage();
  const [language, setLanguage] = useState(editorLanguage);
  const campaign = createPreviewSchema(editorLanguage).parse(useWatch());

  return (
    <Stack
      component="section"
      aria-label={t('campaigns.preview')}
      spacing={1}
      sx={{ width: '100%', maxWidth: PHONE_WIDTH_PX, position: 'sticky', top: 64 }}
    >
      <Stack direction="row" sx={{ justifyContent: 'space-between', alignItems: 'center' }}>
        <Typography variant="h6" component="h2">
          {t('campaigns.preview')}
        </Typography>
        <ToggleButtonGroup exclusive size="small" value={language}>
          {languageSchema.options.map((option) => (
            <ToggleButton key={option} value={option} onClick={() => setLanguage(option)}>
              {t(`ui.languages.${option}`)}
            </ToggleButton>
          ))}
        </ToggleButtonGroup>
      </Stack>
      <Stack
        lang={language}
        spacing={1.5}
        sx={{
          p: 2,
          borderRadius: 1,
          bgcolor: 'background.default',
          whiteSpace: 'pre-wrap',
          overflowWrap: 'anywhere',
        }}
      >
        <PreviewCard campaign={campaign} language={language} />
        <PreviewTerms campaign={campaign} language={language} />
      </Stack>
    </Stack>
  );
}
