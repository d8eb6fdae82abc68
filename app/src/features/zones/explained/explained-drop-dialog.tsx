import type { ExplainedDrop } from '@farm/core/zones/schemas';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { Button } from '../../../ui/button';
import { CORNER_RADIUS, spacing } from '../../../ui/theme';
import { DropExplanation } from './drop-explanation';

interface ExplainedDropDialogProps {
  drop: ExplainedDrop;
  onClose: () => void;
}

/** It is open for as long as it is mounted. */
export function ExplainedDropDialog({ drop, onClose }: ExplainedDropDialogProps) {
  const { t } = useTranslation();

  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
        <Dialog.Title>{t('zones.explained.dialogTitle')}</Dialog.Title>
        <ScrollView contentContainerStyle={styles.content}>
          <DropExplanation detail={drop.detail} areaHa={drop.areaHa} />
          <Button label={t('zones.explained.close')} onPress={onClose} />
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderRadius: CORNER_RADIUS },
  content: { gap: spacing.xl, padding: spacing.xl, paddingTop: 0 },
});
