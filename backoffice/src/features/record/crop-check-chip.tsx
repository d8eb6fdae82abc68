import { getCropCheck } from '@farm/core/record/crop-check';
import { describeCheck } from '@farm/core/record/display/describe-check';
import type { FieldRecord } from '@farm/core/record/schemas';

import { useLanguage } from '../../i18n/use-language';
import { VerdictChip } from './verdict';

/** The crop check of the record's newest season. */
export function CropCheckChip({ record }: { record: FieldRecord | undefined }) {
  const language = useLanguage();
  const season = record?.seasons[0];
  if (!season) return null;

  const check = getCropCheck(season);
  return <VerdictChip {...describeCheck(check, language)} />;
}
