import { SectionList, type SectionListProps, StyleSheet } from 'react-native';

import { spacing } from '../../ui/theme';
import { ActivityRow } from './activity-row';
import type { LocalActivity } from './sync/local-activity';

/** In screen heights. */
const WINDOW_SIZE = 9;

const renderActivity = ({ item }: { item: LocalActivity }) => <ActivityRow activity={item} />;

/** Activities under section headers. Only the rows near the viewport are mounted. */
export function ActivityList<Section>(props: SectionListProps<LocalActivity, Section>) {
  return (
    <SectionList
      renderItem={renderActivity}
      windowSize={WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.list}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: spacing.lg },
});
