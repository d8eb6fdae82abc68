import { getCropCheck } from '@farm/core/record/crop-check';
import { describeCheck } from '@farm/core/record/display/describe-check';
import type { RecordedSeason } from '@farm/core/record/schemas';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../../i18n/use-language';
import { LinkRow } from '../../../ui/link-row';
import { VerdictBadge } from './verdict-text';

interface SeasonLinkProps {
  title: string;
  detail: string;
  /** Undefined until the record is loaded. */
  season: RecordedSeason | undefined;
  onPress: () => void;
}

/** A row with the season's crop check, which opens its record. */
export function SeasonLink({ season, ...props }: SeasonLinkProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const check = season && describeCheck(getCropCheck(season), language);
  return (
    <LinkRow
      {...props}
      icon={{ name: 'satellite-variant', color: 'text' }}
      footer={
        check && (
          <VerdictBadge
            verdict={check.verdict}
            label={`${t('record.labels.crop')}: ${check.label}`}
          />
        )
      }
    />
  );
}
