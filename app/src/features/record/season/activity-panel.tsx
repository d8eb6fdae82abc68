import type { DisplayActivity } from '@farm/core/record/display/display-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Badge } from '../../../ui/badge';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';
import { OriginNote, OriginPanel } from './origin-parts';
import { VerdictText } from './verdict-text';

interface ActivityPanelProps {
  activity: DisplayActivity;
  isUnsent: boolean;
}

export function ActivityPanel({ activity, isUnsent }: ActivityPanelProps) {
  const { title, date, quantity, cost, note, check } = activity;
  const { t } = useTranslation();
  const amounts = [quantity, cost].filter((amount) => amount !== null);

  return (
    <OriginPanel origin="declared">
      <View accessible style={styles.row}>
        <Text variant="panelTitle">{title}</Text>
        <Text color="mutedText">{date}</Text>
      </View>
      {amounts.length > 0 && <Text variant="label">{amounts.join(' · ')}</Text>}
      {note ? <Text color="mutedText">{note}</Text> : null}
      {isUnsent && (
        <View style={styles.row}>
          <Badge tone="notice" icon="cellphone" label={t('activities.status.local')} />
        </View>
      )}
      {check && (
        <>
          <Divider bold />
          <OriginNote origin="observed" />
          <VerdictText check={check} />
        </>
      )}
    </OriginPanel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
