import type { ExplainedDrop } from '@farm/core/zones/schemas';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/button';
import { ScrollDialog } from '../../../ui/scroll-dialog';
import { DropExplanation } from './drop-explanation';

interface ExplainedDropDialogProps {
  drop: ExplainedDrop;
  onClose: () => void;
}

export function ExplainedDropDialog({ drop, onClose }: ExplainedDropDialogProps) {
  const { t } = useTranslation();

  return (
    <ScrollDialog title={t('zones.explained.dialogTitle')} onClose={onClose}>
      <DropExplanation detail={drop.detail} areaHa={drop.areaHa} />
      <Button label={t('zones.explained.close')} onPress={onClose} />
    </ScrollDialog>
  );
}
