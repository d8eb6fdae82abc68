import { priceInputSchema } from '@farm/core/prices/schemas';
import { DateInput, SelectInput, TextInput } from 'react-admin';

import { useFormats } from '../../i18n/use-formats';
import { useLanguage } from '../../i18n/use-language';
import { useText } from '../../i18n/use-text';
import { InputRow } from '../../ui/input-row';
import { createNumberValueSchema } from '../../ui/number-value';
import { RecordForm } from '../../ui/record-form';
import { TypedNumberInput } from '../../ui/typed-number-input';
import { useToday } from '../../ui/use-today';
import { useCropChoices } from './use-crop-choices';

export function PriceForm() {
  const t = useText();
  const { formatLira } = useFormats();
  const cropChoices = useCropChoices();
  const defaultValues = { grade: '', date: useToday(), pricePerKg: null };
  const schema = priceInputSchema.extend({
    pricePerKg: createNumberValueSchema(useLanguage()).pipe(priceInputSchema.shape.pricePerKg),
  });

  return (
    <RecordForm schema={schema} defaultValues={defaultValues}>
      <InputRow>
        <SelectInput source="crop" label={t('prices.crop')} choices={cropChoices} />
        <TextInput
          source="grade"
          label={t('prices.grade')}
          helperText={t('prices.gradeHint')}
          parse={String}
        />
      </InputRow>
      <TextInput source="market" label={t('prices.market')} />
      <InputRow>
        <DateInput source="date" label={t('prices.date')} />
        <TypedNumberInput
          source="pricePerKg"
          label={t('prices.pricePerKg')}
          formatEcho={formatLira}
        />
      </InputRow>
    </RecordForm>
  );
}
