import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Note } from '../../ui/note';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { activityIcons } from './activity-icons';
import type { LocalActivity } from './sync/local-activity';
import { useActivityText } from './use-activity-text';

/** Opens the activity's form, or else the reason why the server refused it. */
export const ActivityRow = memo(function ActivityRow({ activity }: { activity: LocalActivity }) {
  const { id, fieldId, type, date, note } = activity;
  const colors = useColors();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  const { getTitle, formatAmounts } = useActivityText();
  const amounts = formatAmounts(activity);

  function openActivity() {
    const isRefused = activity.refusalCode !== null || activity.photoState === 'refused';
    if (isRefused) navigation.navigate('UnsentWork');
    else navigation.navigate('ActivityForm', { fieldId, activityId: id });
  }

  return (
    <Touchable
      onPress={openActivity}
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <View style={[styles.icon, { backgroundColor: colors.background }]}>
        <Icon name={activityIcons[type]} color={type === 'irrigation' ? 'water' : 'text'} />
      </View>
      <View style={styles.details}>
        <View style={styles.heading}>
          <Text variant="panelTitle">{getTitle(activity)}</Text>
          <Text color="mutedText">{formatDate(date)}</Text>
        </View>
        {amounts !== '' && <Text variant="label">{amounts}</Text>}
        {note ? (
          <Text color="mutedText" numberOfLines={2}>
            {note}
          </Text>
        ) : null}
        <SyncStatus activity={activity} />
      </View>
    </Touchable>
  );
});

function SyncStatus({ activity }: { activity: LocalActivity }) {
  const { t } = useTranslation();
  const { photoState } = activity;
  const state = activity.refusalCode === null ? activity.syncState : 'refused';
  const syncedText = t(
    photoState === 'synced' ? 'activities.status.syncedWithPhoto' : 'activities.status.synced',
  );

  return (
    <View style={styles.status}>
      {state === 'synced' && <Note icon="cloud-check-outline" text={syncedText} />}
      {state === 'local' && (
        <Badge tone="notice" icon="cellphone" label={t('activities.status.local')} />
      )}
      {state === 'refused' && (
        <Badge tone="danger" icon="alert-circle" label={t('activities.status.refused')} />
      )}
      {photoState === 'waiting' && (
        <Badge tone="notice" icon="camera-outline" label={t('activities.status.photoWaiting')} />
      )}
      {photoState === 'refused' && (
        <Badge tone="danger" icon="camera-off" label={t('activities.status.photoRefused')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  icon: { padding: spacing.sm, borderRadius: CORNER_RADIUS },
  details: { flex: 1, gap: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  status: { alignItems: 'flex-start', gap: spacing.xs },
});
