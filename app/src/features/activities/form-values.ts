import { activityInputSchema, type ActivityType } from '@farm/core/activities/schemas';
import { findKnownUnit } from '@farm/core/activities/units';
import { createTypedNumberSchema, toNumberText } from '@farm/core/numbers/parse-number';
import type { Language } from '@farm/core/text/language';
import { toByteArray } from 'base64-js';
import { z } from 'zod';

import type { LocalActivity } from './sync/local-activity';

/** The units that the form offers. The first is the default. */
export const UNITS_BY_TYPE: Record<ActivityType, [string, ...string[]]> = {
  sowing: ['kg', 't', 'pcs'],
  irrigation: ['mm', 'm3', 'h'],
  fertilising: ['kg', 't', 'l'],
  spraying: ['l', 'ml', 'kg'],
  harvest: ['kg', 't'],
  other: ['kg', 'l', 'h'],
};

/** Plain JSON, so that it can be stored as a draft. `qty` and `cost` are the text as typed. */
export const formValuesSchema = z.object({
  /** A new activity has its id from the start, so that a restored draft cannot add it twice. */
  id: z.string(),
  fieldId: z.string(),
  type: activityInputSchema.shape.type.nullable(),
  date: z.string(),
  qty: z.string(),
  unit: z.string().nullable(),
  cost: z.string(),
  note: z.string(),
  isFinalHarvest: z.boolean(),
  keepsSavedPhoto: z.boolean(),
  newPhotoBase64: z.string().nullable(),
});

export type ActivityFormValues = z.infer<typeof formValuesSchema>;

export function createBlankValues(
  identity: Pick<ActivityFormValues, 'id' | 'fieldId' | 'date'>,
): ActivityFormValues {
  return {
    ...identity,
    type: null,
    qty: '',
    unit: UNITS_BY_TYPE.other[0],
    cost: '',
    note: '',
    isFinalHarvest: false,
    keepsSavedPhoto: false,
    newPhotoBase64: null,
  };
}

export function toFormValues(activity: LocalActivity, language: Language): ActivityFormValues {
  const { id, fieldId, type, date, qty, unit, isFinalHarvest } = activity;
  return {
    id,
    fieldId,
    type,
    date,
    qty: toNumberText(qty, language),
    unit: qty === null ? UNITS_BY_TYPE[type][0] : (findKnownUnit(unit) ?? unit),
    cost: toNumberText(activity.cost, language),
    note: activity.note ?? '',
    isFinalHarvest,
    keepsSavedPhoto: activity.photoState !== 'none',
    newPhotoBase64: null,
  };
}

/** `values` with another type. The unit of a typed quantity stays if the new type offers it. */
export function changeType(values: ActivityFormValues, type: ActivityType): ActivityFormValues {
  if (type === values.type) return values;
  const units = UNITS_BY_TYPE[type];
  const keepsUnit = values.qty !== '' && units.some((unit) => unit === values.unit);
  return { ...values, type, unit: keepsUnit ? values.unit : units[0] };
}

/** Turns the form's values into the request's, by the request's own rules. */
export function createActivityFormSchema(language: Language) {
  const { qty, cost } = activityInputSchema.shape;
  return activityInputSchema
    .extend({
      qty: createTypedNumberSchema(language).pipe(qty.unwrap()),
      cost: createTypedNumberSchema(language).pipe(cost.unwrap()),
    })
    .transform((input) => ({
      ...input,
      unit: input.qty === null ? null : input.unit,
      note: input.note === '' ? null : input.note,
      isFinalHarvest: input.type === 'harvest' && input.isFinalHarvest,
    }));
}

/** A new photo's bytes, null to remove the saved photo, or undefined for no change. */
export function getPhotoChange(values: ActivityFormValues, initialValues: ActivityFormValues) {
  if (values.newPhotoBase64 !== null) return new Uint8Array(toByteArray(values.newPhotoBase64));
  return initialValues.keepsSavedPhoto && !values.keepsSavedPhoto ? null : undefined;
}
