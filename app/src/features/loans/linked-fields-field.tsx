import type { Field } from '@farm/core/fields/schemas';
import { foldText } from '@farm/core/text/fold-text';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { LabeledControl } from '../../ui/form/labeled-control';
import { useFormField } from '../../ui/form/use-form-field';
import { SearchDialog } from '../../ui/search-dialog';

/** With more fields, only the linked ones are listed and the rest are found by search. */
const MAX_LISTED_FIELD_COUNT = 8;

export function LinkedFieldsField({ fields }: { fields: Field[] }) {
  const { t } = useTranslation();
  const { formatArea } = useFormats();
  const navigation = useNavigation();
  const { value: linkedIds, setValue, errorText } = useFormField<string[]>('fieldIds');
  const [isSearching, setIsSearching] = useState(false);
  const hasSearch = fields.length > MAX_LISTED_FIELD_COUNT;
  const isLinked = ({ id }: Field) => linkedIds.includes(id);
  const describeField = ({ crop, areaHa }: Field) =>
    `${t(`crops.${crop}`)} · ${formatArea(areaHa)}`;

  function setLinked(fieldId: string, shouldLink: boolean) {
    setValue(shouldLink ? [...linkedIds, fieldId] : linkedIds.filter((id) => id !== fieldId));
  }

  function findOptions(searchText: string) {
    return fields
      .filter((field) => !isLinked(field) && foldText(field.name).includes(foldText(searchText)))
      .map((field) => ({ value: field.id, label: field.name, description: describeField(field) }));
  }

  return (
    <LabeledControl
      label={t('loans.linkedFields')}
      hint={t('loans.form.linkedFieldsHint')}
      errorText={errorText}
    >
      {(hasSearch ? fields.filter(isLinked) : fields).map((field) => (
        <Checkbox
          key={field.id}
          label={field.name}
          description={describeField(field)}
          isChecked={isLinked(field)}
          onChange={(isChecked) => setLinked(field.id, isChecked)}
        />
      ))}
      {fields.length === 0 && (
        <Button
          icon="plus"
          label={t('overview.addField')}
          onPress={() => navigation.navigate('FieldEditor')}
        />
      )}
      {hasSearch && (
        <Button
          icon="magnify"
          label={t('loans.form.linkField')}
          onPress={() => setIsSearching(true)}
        />
      )}
      {isSearching && (
        <SearchDialog
          title={t('loans.form.linkField')}
          findOptions={findOptions}
          onSelect={(fieldId) => setLinked(fieldId, true)}
          onClose={() => setIsSearching(false)}
        />
      )}
    </LabeledControl>
  );
}
