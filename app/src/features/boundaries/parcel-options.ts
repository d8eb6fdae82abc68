import type { Parcel } from '@farm/core/boundaries/schemas';
import { MAX_FIELD_COUNT } from '@farm/core/fields/field-batch';
import type { Field } from '@farm/core/fields/schemas';
import { MAX_TOTAL_AREA_HA } from '@farm/core/fields/total-area-limit';
import { computeBounds } from '@farm/core/geometry/bounds';
import { areBoundsOverlapping, isMostlyInside } from '@farm/core/geometry/coverage';
import { isSamePolygon, type Polygon } from '@farm/core/geometry/polygon';
import { sum } from 'd3-array';

/** A polygon with a problem is not simplified, and can be too large to redraw on every toggle. */
const MAX_DRAWN_POSITIONS = 1000;

type OwnedField = Pick<Field, 'name' | 'polygon'>;

interface FieldMatch {
  /** `same` has the field's boundary, and `overlapping` lies mostly inside it. */
  kind: 'same' | 'overlapping';
  fieldName: string;
}

export type ParcelOption = Parcel & {
  /** Becomes the field's id, so a retry after a lost response adds no second field. */
  id: string;
  match: FieldMatch | null;
};

/** Drops repeated boundaries, and matches the others with the `fields` that the user owns. */
export function createParcelOptions(
  parcels: Parcel[],
  fields: OwnedField[],
  createId: () => string,
): ParcelOption[] {
  const boundedFields = fields.map((field) => ({ ...field, bounds: computeBounds(field.polygon) }));

  function findMatch(polygon: Polygon): FieldMatch | null {
    const bounds = computeBounds(polygon);
    const nearbyFields = boundedFields.filter((field) =>
      areBoundsOverlapping(field.bounds, bounds),
    );
    const sameField = nearbyFields.find((field) => isSamePolygon(polygon, field.polygon));
    if (sameField) return { kind: 'same', fieldName: sameField.name };
    const container = nearbyFields.find((field) => isMostlyInside(polygon, field.polygon));
    return container ? { kind: 'overlapping', fieldName: container.name } : null;
  }

  return removeDuplicates(parcels).map((parcel) => ({
    ...parcel,
    id: createId(),
    match: parcel.problem ? null : findMatch(parcel.polygon),
  }));
}

export function isSelectable({ problem, match }: ParcelOption): boolean {
  return !problem && match?.kind !== 'same';
}

export function isSelectedByDefault({ problem, match }: ParcelOption): boolean {
  return !problem && !match;
}

export function isDrawable({ polygon }: Parcel): boolean {
  const positionCount = sum(polygon.coordinates, (ring) => ring.length);
  return positionCount > 1 && positionCount <= MAX_DRAWN_POSITIONS;
}

/** The first limit that an account holding all of `fields` would exceed, or null. */
export function findExceededLimit(fields: { areaHa: number }[]) {
  const excessCount = fields.length - MAX_FIELD_COUNT;
  if (excessCount > 0) return { kind: 'fieldCount', excessCount } as const;
  const excessAreaHa = sum(fields, ({ areaHa }) => areaHa) - MAX_TOTAL_AREA_HA;
  return excessAreaHa > 0 ? ({ kind: 'totalArea', excessAreaHa } as const) : null;
}

function removeDuplicates(parcels: Parcel[]): Parcel[] {
  const seenPolygons = new Set<string>();
  return parcels.filter(({ polygon, problem }) => {
    if (problem) return true;
    const serializedPolygon = JSON.stringify(polygon);
    const isFirst = !seenPolygons.has(serializedPolygon);
    seenPolygons.add(serializedPolygon);
    return isFirst;
  });
}
