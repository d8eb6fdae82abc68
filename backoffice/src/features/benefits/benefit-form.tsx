import { benefitInputSchema } from '@farm/core/score/schemas';
import { languageSchema } from '@farm/core/text/language';
import { Typography } from '@mui/material';
import { TextInput } from 'react-admin';

import { useText } from '../../i18n/use-text';
import { RecordForm } from '../../ui/record-form';
import { TierInput } from '../../ui/tier-input';

const DEFAULT_VALUES = { tier: 'bronze', text: { tr: '', en: '' } };

export function BenefitForm() {
  const t = useText();
  return (
    <RecordForm schema={benefitInputSchema} defaultValues={DEFAULT_VALUES}>
      <TierInput source="tier" label={t('benefits.tier')} />
      {languageSchema.options.map((language) => (
        <TextInput
          key={language}
          source={`text.${language}`}
          label={t(`editing.inLanguage.${language}`, { label: t('benefits.benefit') })}
        />
      ))}
      <Typography color="textSecondary">{t('benefits.note')}</Typography>
    </RecordForm>
  );
}
