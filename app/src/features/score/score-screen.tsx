import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../ui/screen';
import { TabBar } from '../../ui/tab-bar';
import { useRefresh } from '../../ui/use-refresh';
import { ScoreHistory } from './score-history';
import { refreshScore } from './score-queries';
import { ScoreSummary } from './score-summary';

type ScoreTab = 'summary' | 'history';

export function ScoreScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [tab, setTab] = useState<ScoreTab>('summary');
  const { refreshControl, refreshButton } = useRefresh(() => refreshScore(queryClient));
  // Covers writes from elsewhere, such as the bank's withdrawal of an application.
  useFocusEffect(useCallback(() => void refreshScore(queryClient), [queryClient]));

  const Content = tab === 'summary' ? ScoreSummary : ScoreHistory;
  const tabBar = (
    <TabBar<ScoreTab>
      tabs={[
        { value: 'summary', label: t('score.tabs.summary'), icon: 'gauge' },
        { value: 'history', label: t('score.tabs.history'), icon: 'history' },
      ]}
      value={tab}
      onChange={setTab}
    />
  );

  return (
    <Screen title={t('score.title')} actions={refreshButton} tabBar={tabBar}>
      <Content refreshControl={refreshControl} />
    </Screen>
  );
}
