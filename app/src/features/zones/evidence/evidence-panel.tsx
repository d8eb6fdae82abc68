import type { FieldOverview } from '@farm/core/overview/schemas';
import type { Zone } from '@farm/core/zones/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Note } from '../../../ui/note';
import { Panel } from '../../../ui/panel';
import { spacing } from '../../../ui/theme';
import { ImageryCredit } from '../../imagery/imagery-credit';
import { EvidencePicture } from './evidence-picture';
import { FallComparison } from './fall-comparison';
import { RecoveryStatus } from './recovery-status';

export function EvidencePanel({ field, zone }: { field: FieldOverview; zone: Zone }) {
  const { t } = useTranslation();
  const { evidence, polygon } = zone;

  if (!evidence) {
    return (
      <Panel title={t('zones.evidence.title')}>
        <Note icon="image-off-outline" text={t('zones.evidence.missing')} />
      </Panel>
    );
  }

  return (
    <Panel title={t('zones.evidence.title')}>
      <View style={styles.pictures}>
        <EvidencePicture field={field} outline={polygon} evidence={evidence} side="before" />
        <EvidencePicture field={field} outline={polygon} evidence={evidence} side="after" />
      </View>
      {zone.firstSeen !== zone.lastSeen && (
        <Note icon="information-outline" text={t('zones.evidence.largestDrop')} />
      )}
      <Divider bold />
      <FallComparison evidence={evidence} />
      {evidence.recovery && (
        <>
          <Divider bold />
          <RecoveryStatus recovery={evidence.recovery} />
        </>
      )}
      <ImageryCredit capturedAt={evidence.after.capturedAt} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: 'row', gap: spacing.sm },
});
