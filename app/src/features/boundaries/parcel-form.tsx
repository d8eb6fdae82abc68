import { createFieldFormSchema, type Field } from '@farm/core/fields/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../api/use-today';
import { useFormats } from '../../i18n/use-formats';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { FieldDetailsSheet } from '../fields/field-details-sheet';
import { useAddFields } from '../fields/field-mutations';
import { findExceededLimit, isSelectedByDefault, type ParcelOption } from './parcel-options';
import { ParcelPicker } from './parcel-picker';

interface ParcelFormProps {
  parcels: ParcelOption[];
  ownedFields: Field[];
}

/** Adds the selected `parcels` as fields that share one crop, sowing date and irrigation. */
export function ParcelForm({ parcels, ownedFields }: ParcelFormProps) {
  const { t } = useTranslation();
  const { formatHectares } = useFormats();
  const navigation = useNavigation<ScreenProps<'BoundaryImport'>['navigation']>();
  const showToast = useToast();
  const addFields = useAddFields();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const schema = createFieldFormSchema(useToday()).omit({ name: true, polygon: true });

  const form = useForm({
    schema,
    initialValues: {
      selectedIds: listIds(parcels.filter(isSelectedByDefault)),
      crop: null,
      sowingDate: null,
      irrigated: false,
    },
    submit: async (details, { selectedIds }) => {
      const newFields = filterByIds(parcels, selectedIds).map(({ id, name, polygon }) => ({
        id,
        name,
        polygon,
        ...details,
      }));
      await addFields(newFields);
      return newFields.length;
    },
    onSuccess: (count) => {
      showToast(t('boundaries.saved', { count }));
      const isOpenedFromEditor = navigation.getState().routes.at(-2)?.name === 'FieldEditor';
      navigation.pop(isOpenedFromEditor ? 2 : 1);
    },
  });

  const selection = filterByIds(parcels, form.values.selectedIds);
  const count = selection.length;
  const exceededLimit = findExceededLimit([...ownedFields, ...selection]);
  const shouldOpenSheet = !isSheetOpen && !schema.safeParse(form.values).success;

  return (
    <FormScreen
      form={{
        ...form,
        canSubmit: form.canSubmit && count > 0 && !exceededLimit,
        handleSubmit: shouldOpenSheet ? () => setIsSheetOpen(true) : form.handleSubmit,
      }}
      title={t('boundaries.title')}
      submitLabel={shouldOpenSheet ? t('fields.continue') : t('boundaries.save', { count })}
    >
      <ParcelPicker
        parcels={parcels}
        selection={selection}
        isCovered={isSheetOpen}
        onChange={(newSelection) => void form.setFieldValue('selectedIds', listIds(newSelection))}
      />
      {exceededLimit && (
        <Banner
          tone="danger"
          message={
            exceededLimit.kind === 'fieldCount'
              ? t('boundaries.limits.fieldCount', { excess: exceededLimit.excessCount })
              : t('boundaries.limits.totalArea', {
                  excess: formatHectares(exceededLimit.excessAreaHa),
                })
          }
        />
      )}
      <FieldDetailsSheet isOpen={isSheetOpen} onOpenChange={setIsSheetOpen}>
        {count > 1 && <Text color="mutedText">{t('boundaries.sharedDetails')}</Text>}
      </FieldDetailsSheet>
    </FormScreen>
  );
}

function listIds(parcels: ParcelOption[]): string[] {
  return parcels.map(({ id }) => id);
}

function filterByIds(parcels: ParcelOption[], ids: string[]): ParcelOption[] {
  const idSet = new Set(ids);
  return parcels.filter(({ id }) => idSet.has(id));
}
