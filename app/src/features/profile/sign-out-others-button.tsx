import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../api/api-context';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { useErrorToast, useToast } from '../../ui/toast';

export function SignOutOthersButton() {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutOthers = useMutation({
    mutationFn: () => api.logOutOthers(),
    onSuccess: () => showToast(t('profile.signOutOthers.done')),
    onError: useErrorToast(),
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <Button
        icon="cellphone-remove"
        label={t('profile.signOutOthers.title')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('profile.signOutOthers.question')}
        message={t('profile.signOutOthers.message')}
        confirmLabel={t('profile.signOutOthers.confirm')}
        isLoading={signOutOthers.isPending}
        onConfirm={signOutOthers.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
