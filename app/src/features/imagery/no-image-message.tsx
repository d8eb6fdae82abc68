import type { FieldOverview } from '@farm/core/overview/schemas';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '../../ui/state-message';

/** For a field that has no clear scene yet. */
export function NoImageMessage({ field }: { field: FieldOverview }) {
  const { t } = useTranslation();
  const state = field.isReadingImagery ? 'reading' : 'pending';
  return (
    <StateMessage
      icon="satellite-variant"
      title={t(`imagery.${state}.title`)}
      message={t(
        field.isTooSmallToJudge ? 'imagery.tooSmallForImages' : `imagery.${state}.message`,
      )}
    />
  );
}
