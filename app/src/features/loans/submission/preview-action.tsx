import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/button';
import { UnsentWorkBanner } from './submission-notice';

/** Opens the preview above the form, which stays mounted and so keeps its values. */
export function PreviewAction({
  campaignId,
  fieldIds,
}: {
  campaignId: string | null;
  fieldIds: string[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = { kind: 'preview', input: { campaignId, fieldIds } } as const;

  return (
    <>
      <UnsentWorkBanner fieldIds={fieldIds} />
      <Button
        icon="eye-outline"
        label={t('loans.submission.preview.action')}
        isDisabled={fieldIds.length === 0}
        onPress={() => navigation.navigate('Submission', { source })}
      />
    </>
  );
}
