import type { Coordinates } from '@farm/core/geometry/polygon';

import type { StoredField } from '../fields/field-store';

export function getFieldCenter(field: StoredField): Coordinates {
  return { latitude: field.centerLatitude, longitude: field.centerLongitude };
}
