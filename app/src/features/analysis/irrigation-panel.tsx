import type { Outlook } from '@farm/core/analysis/schemas';
import { useTranslation } from 'react-i18next';

import { Panel } from '../../ui/panel';
import { QueryView } from '../../ui/query-view';
import { RetryBanner } from '../../ui/retry-banner';
import { Text } from '../../ui/text';
import { AdviceBasisNotes } from './advice-basis';
import { AdviceSummary } from './advice-summary';
import { LogIrrigationButton } from './log-irrigation-button';
import { isAdviceIncomplete, useOutlook } from './use-outlook';

export function IrrigationPanel({ fieldId }: { fieldId: string }) {
  const { t } = useTranslation();
  const query = useOutlook();

  function renderAdvice(outlook: Outlook) {
    const advice = outlook.fields.find((field) => field.fieldId === fieldId)?.irrigation;
    // The stored outlook may be older than the field.
    if (!advice) return <RetryBanner message={t('analysis.irrigation.pending')} query={query} />;

    return (
      <>
        {isAdviceIncomplete(advice) && (
          <RetryBanner message={t('analysis.irrigation.incomplete')} query={query} />
        )}
        {advice.status === 'none' ? (
          <Text color="mutedText">{t(`analysis.irrigation.reasons.${advice.reason}`)}</Text>
        ) : (
          <>
            <AdviceSummary advice={advice} computedOn={outlook.date} />
            <LogIrrigationButton fieldId={fieldId} amountMm={advice.shortage?.amountMm ?? null} />
            <AdviceBasisNotes basis={advice.basis} />
          </>
        )}
      </>
    );
  }

  return (
    <Panel title={t('analysis.irrigation.title')}>
      <QueryView query={query}>{renderAdvice}</QueryView>
    </Panel>
  );
}
