import { z } from 'zod';

import { calendarDateSchema } from '../calendar/calendar-date';
import { cropSchema } from '../crops/crop';
import { priceMappingSchema, productMappingSchema, sheetLayoutSchema } from './mapping-schemas';
import { priceInputSchema } from './schemas';
import { sheetFaultSchema } from './sheet-fault';

/** The first faults that were found. Nothing was stored. */
const refusalSchema = z.object({ status: z.literal('refused'), faults: z.array(sheetFaultSchema) });

export type SheetRefusal = z.infer<typeof refusalSchema>;

/** The choices made so far. The rest is suggested. */
export const inspectionRequestSchema = sheetLayoutSchema.partial().required({ encoding: true });

export type InspectionRequest = z.infer<typeof inspectionRequestSchema>;

const inspectionSchema = z.object({
  status: z.literal('read'),
  /** Empty for a CSV file. */
  worksheets: z.array(z.string()),
  headerRowNumber: z.int(),
  /** The distinct column names, which a mapping chooses from. */
  columns: z.array(z.string()),
  /** The first rows, with one cell for each of `columns`. */
  sampleRows: z.array(z.object({ rowNumber: z.int(), cells: z.array(z.string()) })),
  /** The request's choices where the sheet has their columns, and else suggestions. */
  suggestedLayout: sheetLayoutSchema
    .pick({ productColumn: true, priceColumn: true, date: true, unit: true })
    .partial(),
  /** A date that stands above the header. */
  suggestedSheetDate: calendarDateSchema.nullable(),
  /** The distinct names in `suggestedLayout.productColumn`. */
  products: z.array(
    z.object({
      name: z.string(),
      rowCount: z.int(),
      samplePrice: z.string(),
      sampleUnit: z.string(),
      suggestion: productMappingSchema.omit({ name: true }),
    }),
  ),
});

export type SheetInspection = z.infer<typeof inspectionSchema>;

export const inspectionResultSchema = z.discriminatedUnion('status', [
  inspectionSchema,
  refusalSchema,
]);

export const previewRequestSchema = z.object({
  market: priceInputSchema.shape.market,
  mapping: priceMappingSchema,
  /** Required when `mapping.date.kind` is `sheet`. */
  sheetDate: calendarDateSchema.optional(),
});

export type PreviewRequest = z.infer<typeof previewRequestSchema>;

export const importRequestSchema = previewRequestSchema.extend({
  /** The queried prices to store. Every other queried price is left out. */
  acceptedKeys: z.union([z.literal('all'), z.array(z.string())]),
});

export type ImportRequest = z.infer<typeof importRequestSchema>;

const SKIP_REASONS = [
  'newProduct',
  'ignoredProduct',
  'soldByPiece',
  'noPrice',
  'duplicateRow',
  /** A total, a note or a repeated header. */
  'notAProduct',
] as const;

const skipReasonSchema = z.enum(SKIP_REASONS);

export type SkipReason = z.infer<typeof skipReasonSchema>;

const previewPriceSchema = z.object({
  /** Identifies the series and the day. */
  key: z.string(),
  rowNumber: z.int(),
  product: z.string(),
  crop: cropSchema,
  grade: z.string(),
  date: calendarDateSchema,
  pricePerKg: z.number(),
  /** The price that is stored for that day. */
  storedPricePerKg: z.number().nullable(),
  /** For a queried price, the price that it is far from. */
  reference: z.object({ date: calendarDateSchema, pricePerKg: z.number() }).nullable(),
});

export type PreviewPrice = z.infer<typeof previewPriceSchema>;

/** `count` covers the whole sheet, and `rows` holds only the first rows. */
const priceGroupSchema = z.object({ count: z.int(), rows: z.array(previewPriceSchema) });

/** Each row of the sheet is in one group. */
const previewSchema = z.object({
  status: z.literal('ready'),
  added: priceGroupSchema,
  changed: priceGroupSchema,
  unchanged: priceGroupSchema,
  queried: priceGroupSchema,
  /** One group for each reason that occurs. */
  skipped: z.array(
    z.object({
      reason: skipReasonSchema,
      count: z.int(),
      rows: z.array(z.object({ rowNumber: z.int(), product: z.string() })),
    }),
  ),
  /** The product names that the mapping lacks. */
  newProducts: z.array(z.string()),
});

export type ImportPreview = z.infer<typeof previewSchema>;

/** After an import, an accepted price is in `added` or `changed`, and `queried` was left out. */
export const previewResultSchema = z.discriminatedUnion('status', [previewSchema, refusalSchema]);
