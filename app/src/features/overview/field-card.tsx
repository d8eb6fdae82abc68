import type { FieldOverview } from '@farm/core/overview/schemas';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { Badge } from '../../ui/badge';
import { Note } from '../../ui/note';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { FieldThumbnail } from '../imagery/field-thumbnail';
import { HealthBadge } from '../imagery/health-badge';
import { BareGroundNote, TooSmallNote } from '../imagery/health-notes';
import { useRedZoneCount } from '../zones/sync/use-red-zone-count';

export const FieldCard = memo(function FieldCard({ field }: { field: FieldOverview }) {
  const { t } = useTranslation();
  const { formatArea, formatDate } = useFormats();
  const navigation = useNavigation();
  const { latestScene } = field;
  const redZoneCount = useRedZoneCount(field);

  return (
    <Touchable onPress={() => navigation.navigate('FieldDetail', { fieldId: field.id })}>
      <Panel style={styles.card}>
        <FieldThumbnail field={field} />
        <View style={styles.details}>
          <View style={styles.identity}>
            <Text variant="panelTitle" numberOfLines={2}>
              {field.name}
            </Text>
            <View style={styles.line}>
              <Text variant="caption">{t(`crops.${field.crop}`)}</Text>
              <Text variant="caption" color="mutedText">
                {formatArea(field.areaHa)}
              </Text>
            </View>
          </View>
          {latestScene ? (
            <View style={styles.line}>
              <HealthBadge
                meanIndex={latestScene.meanIndex}
                isBareGroundExpected={latestScene.isBareGroundExpected}
              />
              <Text variant="caption" color="mutedText">
                {formatDate(latestScene.capturedAt)}
              </Text>
            </View>
          ) : (
            <Note
              icon="satellite-variant"
              text={t(field.isReadingImagery ? 'imagery.reading.title' : 'imagery.pending.title')}
            />
          )}
          {latestScene?.isBareGroundExpected && (
            <BareGroundNote meanIndex={latestScene.meanIndex} />
          )}
          {field.isTooSmallToJudge && <TooSmallNote />}
          {redZoneCount > 0 && (
            <Badge tone="danger" icon="alert" label={t('zones.count', { count: redZoneCount })} />
          )}
        </View>
      </Panel>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: spacing.sm },
  details: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  identity: { alignSelf: 'stretch' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
