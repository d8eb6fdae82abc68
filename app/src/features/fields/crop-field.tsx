import { CROPS } from '@farm/core/crops/crop';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../ui/form/select-field';

export function CropField() {
  const { t } = useTranslation();
  const options = CROPS.map((crop) => ({ value: crop, label: t(`crops.${crop}`) }));
  return <SelectField name="crop" label={t('fields.details.crop')} options={options} />;
}
