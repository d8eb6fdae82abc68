import { listPlaces, searchPlaces } from '@farm/core/places/search-places';
import { formatRegion } from '@farm/core/profile/region';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerButton } from '../../ui/form/picker-button';
import { useFormField } from '../../ui/form/use-form-field';
import { SearchDialog } from '../../ui/search-dialog';

export function RegionField() {
  const { t } = useTranslation();
  const { value, setValue, errorText } = useFormField<string>('region');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={t('profile.region')}
        icon="magnify"
        valueText={value === '' ? undefined : value}
        errorText={errorText}
        onOpen={() => setIsOpen(true)}
        onClear={() => setValue('')}
      />
      {isOpen && (
        <SearchDialog
          title={t('profile.region')}
          findOptions={findRegionOptions}
          onSelect={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function findRegionOptions(searchText: string) {
  const places =
    searchText.trim() === ''
      ? listPlaces().filter(({ district }) => district === null)
      : searchPlaces(searchText);
  return places.map(formatRegion).map((region) => ({ value: region, label: region }));
}
