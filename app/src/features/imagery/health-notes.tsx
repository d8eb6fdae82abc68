import { classifyHealth } from '@farm/core/imagery/health';
import { useTranslation } from 'react-i18next';

import { Note } from '../../ui/note';

/** Weeds or a cover crop can make a field green when no crop is recorded on it. */
export function BareGroundNote({ meanIndex }: { meanIndex: number }) {
  const { t } = useTranslation();
  const isBare = classifyHealth(meanIndex) === 'poor';
  return (
    <Note
      icon="information-outline"
      text={t(isBare ? 'imagery.bareGround' : 'imagery.unexpectedGrowth')}
    />
  );
}

export function TooSmallNote() {
  const { t } = useTranslation();
  return <Note icon="information-outline" text={t('imagery.tooSmall')} />;
}
