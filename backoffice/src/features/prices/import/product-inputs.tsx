import { type ProductMapping, productMappingSchema } from '@farm/core/prices/mapping-schemas';
import { foldText } from '@farm/core/text/fold-text';
import { Autocomplete, TextField } from '@mui/material';
import { useTranslate } from 'react-admin';

import { useText } from '../../../i18n/use-text';
import { useCropChoices } from '../use-crop-choices';

interface CropInputProps {
  label: string;
  placeholder: string;
  value: ProductMapping['crop'];
  onChange: (crop: ProductMapping['crop']) => void;
}

export function CropInput({ label, placeholder, value, onChange }: CropInputProps) {
  const t = useText();
  const crops = useCropChoices().map(({ id }) => id);
  return (
    <Autocomplete
      autoHighlight
      size="small"
      options={crops}
      value={value}
      getOptionLabel={(crop) => t(`crops.${crop}`)}
      filterOptions={(options, { inputValue }) =>
        options.filter((crop) => foldText(t(`crops.${crop}`)).includes(foldText(inputValue)))
      }
      clearText={t('priceMapping.ignore')}
      openText={t('priceMapping.listCrops')}
      closeText={t('ui.close')}
      noOptionsText={t('priceMapping.noSearchResult')}
      sx={{ width: 250 }}
      onChange={(_event, crop) => onChange(crop)}
      renderInput={({ slotProps, ...inputProps }) => (
        <TextField
          {...inputProps}
          margin="none"
          placeholder={placeholder}
          slotProps={{ ...slotProps, htmlInput: { ...slotProps.htmlInput, 'aria-label': label } }}
          sx={{ '& input::placeholder': { color: 'text.secondary', opacity: 1 } }}
        />
      )}
    />
  );
}

interface GradeInputProps {
  product: ProductMapping;
  /** Every product of the sheet, `product` included. */
  sheetProducts: ProductMapping[];
  onChange: (grade: string) => void;
}

export function GradeInput({ product, sheetProducts, onChange }: GradeInputProps) {
  const t = useText();
  const translate = useTranslate();
  const errorCode = productMappingSchema.shape.grade.safeParse(product.grade).error?.issues[0]
    ?.message;
  const sameSeriesProduct = sheetProducts.find(
    (other) =>
      other !== product &&
      other.crop === product.crop &&
      foldText(other.grade) === foldText(product.grade),
  );
  const hint = sameSeriesProduct && t('priceMapping.sameSeries', { name: sameSeriesProduct.name });

  return (
    <TextField
      margin="none"
      value={product.grade}
      error={errorCode !== undefined}
      helperText={errorCode ? translate(errorCode) : hint}
      slotProps={{ htmlInput: { 'aria-label': t('priceMapping.gradeOf', { name: product.name }) } }}
      onChange={(event) => onChange(event.target.value)}
    />
  );
}
