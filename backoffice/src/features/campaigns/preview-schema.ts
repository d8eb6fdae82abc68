import { calendarDateSchema } from '@farm/core/calendar/calendar-date';
import { campaignKindSchema } from '@farm/core/campaigns/schemas';
import { tierSchema } from '@farm/core/score/score-rules';
import { type Language, languageSchema } from '@farm/core/text/language';
import { z } from 'zod';

import { createNumberValueSchema } from '../../ui/number-value';
import { createNumberShape } from './campaign-values';

const textSchema = z.string().catch('');
const dateSchema = calendarDateSchema.nullable().catch(null);

/** Reads a form that is still being filled in: an unreadable value counts as a blank one. */
export function createPreviewSchema(editorLanguage: Language) {
  return z.object({
    ...createNumberShape(createNumberValueSchema(editorLanguage).catch(null)),
    kind: campaignKindSchema,
    texts: z.record(
      languageSchema,
      z.object({ title: textSchema, summary: textSchema, terms: textSchema }),
    ),
    validFrom: dateSchema,
    validTo: dateSchema,
    appOnly: z.boolean(),
    minTier: tierSchema,
  });
}

export interface PreviewProps {
  campaign: z.output<ReturnType<typeof createPreviewSchema>>;
  /** The farmer's language, which may differ from the editor's. */
  language: Language;
}
