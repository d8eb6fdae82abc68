import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Badge } from '../../../ui/badge';
import { Panel } from '../../../ui/panel';
import { Text } from '../../../ui/text';
import { CORNER_RADIUS, spacing } from '../../../ui/theme';
import { useActivityPhoto } from '../../activities/sync/use-activity-photo';
import { useActivityText } from '../../activities/use-activity-text';
import { useFields } from '../../fields/field-queries';
import { RefusalActions } from './refusal-actions';
import { UnsentActivityText } from './unsent-activity-text';
import type { UnsentRecord } from './unsent-records';

const PHOTO_SIZE = 96;

export function UnsentRecordPanel({ record }: { record: UnsentRecord }) {
  const { t } = useTranslation();
  const { getTitle } = useActivityText();
  const field = useFields().data?.find(({ id }) => id === record.fieldId);
  const { input, refusedWrite } = record;

  return (
    <Panel>
      <View>
        <View style={styles.header}>
          <Text variant="panelTitle" role="heading" style={styles.title}>
            {input ? getTitle(input) : t(`outbox.action.${record.action}`)}
          </Text>
          {refusedWrite ? (
            <Badge tone="danger" icon="alert-circle-outline" label={t('outbox.refused')} />
          ) : (
            <Badge tone="notice" icon="cloud-upload-outline" label={t('outbox.waiting')} />
          )}
        </View>
        {field && <Text color="mutedText">{field.name}</Text>}
      </View>
      {input && <UnsentActivityText input={input} />}
      {record.photoId !== undefined && <UnsentPhoto record={record} photoId={record.photoId} />}
      {refusedWrite && <RefusalActions record={record} write={refusedWrite} />}
    </Panel>
  );
}

function UnsentPhoto({ record, photoId }: { record: UnsentRecord; photoId: string }) {
  const { t } = useTranslation();
  const { data: uri } = useActivityPhoto({ ...record, photoId });
  return <Image source={{ uri }} alt={t('outbox.action.savePhoto')} style={styles.photo} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: CORNER_RADIUS },
});
