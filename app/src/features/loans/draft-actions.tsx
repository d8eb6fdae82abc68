import type { LoanApplication } from '@farm/core/loans/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { useErrorToast, useToast } from '../../ui/toast';
import { useWithdrawDraft } from './application-mutations';

export function DraftActions({ draft: { id, campaignId } }: { draft: LoanApplication }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const withdrawal = useWithdrawDraft();
  const [isConfirming, setIsConfirming] = useState(false);

  async function withdrawDraft() {
    try {
      const { outcome } = await withdrawal.mutateAsync(id);
      showToast(t(`loans.outcomes.${outcome}`));
    } catch (error) {
      setIsConfirming(false);
      showErrorToast(error);
    }
  }

  return (
    <>
      <Button
        kind="danger"
        label={t('loans.withdraw.button')}
        onPress={() => setIsConfirming(true)}
      />
      <Button
        kind="main"
        label={t('loans.detail.continueDraft')}
        onPress={() => navigation.navigate('LoanApplication', { campaignId, draftId: id })}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('loans.withdraw.title')}
        message={t('loans.withdraw.message')}
        confirmLabel={t('loans.withdraw.confirm')}
        isLoading={withdrawal.isPending}
        onConfirm={() => void withdrawDraft()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
