import type { Language } from '../../text/language';
import { REASONS, verdictLabels } from '../phenology/reasons';
import type { Check } from '../phenology/schemas';
import type { DisplayVerdict } from './display-types';

export function describeCheck({ verdict, reason }: Check, language: Language): DisplayVerdict {
  return {
    verdict,
    label: verdictLabels[verdict][language],
    reason: REASONS[reason].sentence[language],
  };
}
