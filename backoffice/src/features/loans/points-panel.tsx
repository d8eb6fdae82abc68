import type { StaffApplication } from '@farm/core/loans/staff-schemas';
import { Alert } from '@mui/material';

import { useFormats } from '../../i18n/use-formats';
import { useText } from '../../i18n/use-text';
import { Fact, Facts } from '../../ui/facts';
import { Panel } from '../../ui/panel';
import { PlainTable } from '../../ui/plain-table';

export function PointsPanel({
  application: { submission, score },
}: {
  application: StaffApplication;
}) {
  const t = useText();
  const { formatNumber } = useFormats();

  return (
    <Panel title={t('loans.farmerScore')}>
      <Alert severity="warning" role="note" icon={false}>
        {t('loans.notCreditScore')}
      </Alert>
      <Facts>
        <Fact label={t('loans.pointsAtSubmission')}>
          {formatNumber(submission.points)} · {t(`tiers.${submission.tier}`)}
        </Fact>
        <Fact label={t('loans.pointsToday')}>
          {formatNumber(score.points)} · {t(`tiers.${score.tier}`)}
        </Fact>
      </Facts>
      <PlainTable
        rows={score.summary}
        columns={[
          { label: t('loans.earnedBy'), render: ({ reason }) => t(`loans.scoreReasons.${reason}`) },
          {
            label: t('loans.awardCount'),
            align: 'right',
            render: ({ awardCount }) => formatNumber(awardCount),
          },
          {
            label: t('loans.points'),
            align: 'right',
            render: ({ points }) => formatNumber(points),
          },
        ]}
      />
    </Panel>
  );
}
