import { parsePastedLocation } from '@farm/core/places/parse-pasted-location';
import { searchPlaces } from '@farm/core/places/search-places';
import { formatCoordinates } from '@farm/core/text/formats';
import { useTranslation } from 'react-i18next';

import type { Option } from '../../ui/option';
import { SearchDialog } from '../../ui/search-dialog';
import { getCoordinatesTarget, getPlaceTarget, type SearchTarget } from './editor-camera';

interface PlaceSearchDialogProps {
  onSelect: (target: SearchTarget) => void;
  onClose: () => void;
}

/** Finds a province or a district by name, or a point from pasted coordinates or a maps link. */
export function PlaceSearchDialog({ onSelect, onClose }: PlaceSearchDialogProps) {
  const { t } = useTranslation();

  function findOptions(searchText: string): Option<SearchTarget>[] {
    const location = parsePastedLocation(searchText);
    if (location.kind !== 'coordinates') return findPlaceOptions(searchText);
    return [
      {
        value: getCoordinatesTarget(location.coordinates),
        label: t('fields.search.goToPoint'),
        description: formatCoordinates(location.coordinates),
      },
    ];
  }

  function getEmptyText(searchText: string) {
    if (searchText === '') return t('fields.search.hint');
    const isLink = parsePastedLocation(searchText).kind === 'linkWithoutCoordinates';
    return t(isLink ? 'fields.search.unreadableLink' : 'fields.search.noMatches');
  }

  return (
    <SearchDialog
      title={t('fields.search.title')}
      findOptions={findOptions}
      getEmptyText={getEmptyText}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

function findPlaceOptions(searchText: string): Option<SearchTarget>[] {
  return searchPlaces(searchText).map((place) => {
    const value = getPlaceTarget(place);
    return place.district === null
      ? { value, label: place.province }
      : { value, label: place.district, description: place.province };
  });
}
