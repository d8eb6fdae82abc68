import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';

import { useUnsentWrites } from '../../offline/outbox/outbox-context';
import { Note } from '../../ui/note';
import { QueryView } from '../../ui/query-view';
import { ScrollContent } from '../../ui/scroll-content';
import { BenefitsPanel } from './benefits-panel';
import { EarningPanel } from './earning-panel';
import { useScore } from './score-queries';
import { TierPanel } from './tier-panel';

export function ScoreSummary({ refreshControl }: Pick<ScrollViewProps, 'refreshControl'>) {
  const { t } = useTranslation();
  const query = useScore();
  const hasUnsentWrites = useUnsentWrites().length > 0;

  return (
    <QueryView query={query}>
      {(score) => (
        <ScrollContent refreshControl={refreshControl}>
          <TierPanel score={score} />
          {hasUnsentWrites && <Note icon="cloud-upload-outline" text={t('score.unsentWork')} />}
          <BenefitsPanel score={score} />
          <EarningPanel />
        </ScrollContent>
      )}
    </QueryView>
  );
}
