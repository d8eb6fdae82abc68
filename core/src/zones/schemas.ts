import { z } from 'zod';

import { calendarDateSchema } from '../calendar/calendar-date';
import { coordinatesSchema, polygonSchema } from '../geometry/polygon';
import { sceneSchema } from '../imagery/schemas';

const causeBasisSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('notIrrigated') }),
  /** The water balance is not known yet, so the cause may still change. */
  z.object({ kind: z.literal('pending') }),
  /** There was no season on `firstSeen`, and so no water balance. */
  z.object({ kind: z.literal('betweenSeasons') }),
  /** The root zone on `firstSeen`. */
  z.object({
    kind: z.literal('waterBalance'),
    depletionMm: z.number(),
    readilyAvailableMm: z.number(),
  }),
]);

export const ZONE_FINDINGS = [
  'animals',
  'irrigation',
  'pestOrDisease',
  'weather',
  'nothing',
] as const;

/** A patch's mean index in one scene. */
const patchReadingSchema = z.object({ capturedAt: calendarDateSchema, meanIndex: z.number() });

const zoneRecoverySchema = z.discriminatedUnion('status', [
  /** `capturedAt` is the day of the scene that shows it. */
  z.object({ status: z.enum(['recovered', 'notRecovered']), capturedAt: calendarDateSchema }),
  /** No scene after `lastSeen` shows the whole zone free of cloud. */
  z.object({ status: z.literal('noClearImage') }),
]);

export type ZoneRecovery = z.infer<typeof zoneRecoverySchema>;

/** The figures of a zone's largest drop, and what became of the whole zone. */
const zoneEvidenceSchema = z.object({
  before: patchReadingSchema,
  after: patchReadingSchema,
  /** The median fall of the field's other pixels: negative for a rise, null when there are none. */
  restIndexFall: z.number().nullable(),
  /** Null once the pixels that would show it are purged. */
  recovery: zoneRecoverySchema.nullable(),
});

export type ZoneEvidence = z.infer<typeof zoneEvidenceSchema>;

export const zoneSchema = z.object({
  id: z.uuid(),
  fieldId: z.guid(),
  /** The scene of `firstSeen`. Null when a redrawn field has no scene of that day. */
  sceneId: z.uuid().nullable(),
  /** The outline of every drop that raised or extended the zone. */
  polygon: polygonSchema,
  areaHa: z.number(),
  /** Always inside `polygon`, also when that is concave or has a hole. */
  centroid: coordinatesSchema,
  firstSeen: calendarDateSchema,
  lastSeen: calendarDateSchema,
  state: z.enum(['open', 'visited', 'resolved']),
  /** Like `closedOn`, null unless the state is `resolved`. */
  closedBy: z.enum(['owner', 'server']).nullable(),
  closedOn: calendarDateSchema.nullable(),
  /** Why the server closed the zone. */
  closedReason: z.enum(['recovered', 'expired']).nullable(),
  /** What the owner found on resolving the zone. */
  finding: z.enum(ZONE_FINDINGS).nullable(),
  /** The likely cause, inferred from `causeBasis`. */
  cause: z.enum(['irrigation', 'wildlife']),
  causeBasis: causeBasisSchema,
  /** Null when the zone has outlived its drops, as after a redraw. */
  evidence: zoneEvidenceSchema.nullable(),
});

export type Zone = z.infer<typeof zoneSchema>;

export const zoneUpdateSchema = z
  .object({ state: z.enum(['visited', 'resolved']), finding: zoneSchema.shape.finding.optional() })
  .refine(({ state, finding }) => state === 'resolved' || !finding, {
    path: ['finding'],
    error: 'A finding requires the state resolved',
  });

export type ZoneUpdate = z.infer<typeof zoneUpdateSchema>;

/** `polygon` and `areaHa` are the patch's own. The rest belongs to the zone it raised or extended. */
const redPatchSchema = zoneSchema.pick({
  id: true,
  cause: true,
  firstSeen: true,
  state: true,
  polygon: true,
  areaHa: true,
});

const explainedDropSchema = z.object({
  reason: z.enum(['harvest', 'atmosphere', 'edge']),
  /** The rule that gave `reason`. */
  detail: z.enum([
    'outsideSeason',
    'ripening',
    'cutting',
    'tillage',
    'haze',
    'shadow',
    'cloudEdge',
    'boundary',
  ]),
  polygon: polygonSchema,
  areaHa: z.number(),
});

export type ExplainedDrop = z.infer<typeof explainedDropSchema>;
export type DropExplanation = ExplainedDrop['reason'];
export type DropDetail = ExplainedDrop['detail'];

export const sceneWithDropsSchema = sceneSchema.extend({
  zones: z.array(redPatchSchema),
  explained: z.array(explainedDropSchema),
});

export type SceneWithDrops = z.infer<typeof sceneWithDropsSchema>;
