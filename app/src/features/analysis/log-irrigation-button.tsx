import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnsentWrites } from '../../offline/outbox/outbox-context';
import type { Write } from '../../offline/outbox/write';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { activityWriteKind } from '../activities/sync/activity-writes';

interface LogIrrigationButtonProps {
  fieldId: string;
  /** Null when no irrigation is due. */
  amountMm: number | null;
}

/** Renders a notice instead while an irrigation is unsent, so that it is not logged twice. */
export function LogIrrigationButton({ fieldId, amountMm }: LogIrrigationButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writes = useUnsentWrites();

  if (hasUnsentIrrigation(writes, fieldId)) {
    return (
      <Banner isCompact icon="cloud-upload-outline" message={t('analysis.irrigation.unsent')} />
    );
  }
  return (
    <Button
      kind={amountMm === null ? 'outlined' : 'main'}
      icon="water-plus-outline"
      label={t('analysis.irrigation.log')}
      onPress={() => navigation.navigate('ActivityForm', { fieldId, irrigation: { amountMm } })}
    />
  );
}

function hasUnsentIrrigation(writes: Write[], fieldId: string): boolean {
  return activityWriteKind
    .selectWrites(writes)
    .some(
      ({ payload }) =>
        payload.fieldId === fieldId &&
        payload.action === 'saveActivity' &&
        payload.input.type === 'irrigation',
    );
}
