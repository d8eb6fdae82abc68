import { ACTIVITY_TYPES } from '@farm/core/activities/schemas';
import { toNumberText } from '@farm/core/numbers/parse-number';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useToday } from '../../api/use-today';
import { useFormats } from '../../i18n/use-formats';
import { useLanguage } from '../../i18n/use-language';
import { ChoiceField } from '../../ui/form/choice-field';
import { DateField } from '../../ui/form/date-field';
import { NumberField } from '../../ui/form/number-field';
import { TextField } from '../../ui/form/text-field';
import { YesNoField } from '../../ui/form/yes-no-field';
import { activityIcons } from './activity-icons';
import { type ActivityFormValues, changeType, UNITS_BY_TYPE } from './form-values';
import { useActivityText } from './use-activity-text';

export function ActivityInputs() {
  const { t } = useTranslation();
  const { formatLira } = useFormats();
  const today = useToday();
  const { values } = useFormikContext<ActivityFormValues>();

  return (
    <>
      <TypeField />
      {values.type === 'harvest' && (
        <YesNoField
          name="isFinalHarvest"
          label={t('activities.form.isFinalHarvest')}
          hint={t('activities.form.finalHarvestHint')}
        />
      )}
      <DateField name="date" label={t('activities.form.date')} maxDate={today} />
      <QuantityFields />
      <NumberField
        name="cost"
        label={t('activities.form.cost')}
        hint={t('activities.form.amountHint')}
        formatValue={formatLira}
      />
      <TextField name="note" label={t('activities.form.note')} multiline numberOfLines={3} />
    </>
  );
}

function TypeField() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { values, setValues } = useFormikContext<ActivityFormValues>();
  return (
    <ChoiceField
      name="type"
      label={t('activities.form.type')}
      columnCount={fontScale > 1 ? 2 : 3}
      options={ACTIVITY_TYPES.map((type) => ({
        value: type,
        label: t(`activities.type.${type}`),
        icon: activityIcons[type],
      }))}
      onChange={(type) => void setValues(changeType(values, type))}
    />
  );
}

function QuantityFields() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getUnitLabel } = useActivityText();
  const { values } = useFormikContext<ActivityFormValues>();
  const units = new Set(UNITS_BY_TYPE[values.type ?? 'other']);
  if (values.unit) units.add(values.unit);
  // With group marks, the echo of `4.000` would only repeat it.
  const formatQuantity = (qty: number) =>
    `${toNumberText(qty, language)} ${getUnitLabel(values.unit)}`;

  return (
    <>
      <NumberField
        name="qty"
        label={t('activities.form.qty')}
        hint={t('activities.form.amountHint')}
        formatValue={formatQuantity}
      />
      <ChoiceField
        name="unit"
        label={t('activities.form.unit')}
        columnCount={3}
        options={[...units].map((unit) => ({ value: unit, label: getUnitLabel(unit) }))}
      />
    </>
  );
}
