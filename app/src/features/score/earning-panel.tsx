import {
  MAX_SCORED_ACTIVITIES_PER_DAY,
  MAX_SCORED_FIELDS,
  POINTS_BY_REASON,
  scoreReasonSchema,
} from '@farm/core/score/score-rules';
import { sort } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { Note } from '../../ui/note';
import { Panel } from '../../ui/panel';
import { PointsRow } from './points-row';

const REASONS = sort(scoreReasonSchema.options, (reason) => POINTS_BY_REASON[reason]);
const LIMITS = { fieldCount: MAX_SCORED_FIELDS, activityCount: MAX_SCORED_ACTIVITIES_PER_DAY };

export function EarningPanel() {
  const { t } = useTranslation();
  return (
    <Panel title={t('score.earning.title')}>
      {REASONS.map((reason) => (
        <PointsRow
          key={reason}
          reason={reason}
          title={t(`score.reasons.${reason}.action`)}
          detail={t(`score.reasons.${reason}.limit`, LIMITS)}
          points={POINTS_BY_REASON[reason]}
        />
      ))}
      <Note icon="information-outline" text={t('score.earning.note')} />
    </Panel>
  );
}
