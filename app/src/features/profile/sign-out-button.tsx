import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { useErrorToast } from '../../ui/toast';
import { useSession } from '../auth/session-provider';
import { useUnsentRecordCount } from './use-unsent-record-count';

export function SignOutButton({ kind }: { kind?: 'text' }) {
  const { t } = useTranslation();
  const { endSession } = useSession();
  const unsentCount = useUnsentRecordCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({ mutationFn: () => endSession(), onError: useErrorToast() });

  return (
    <>
      <Button
        kind={kind}
        icon="logout"
        label={t('profile.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('profile.signOutQuestion')}
        message={
          unsentCount > 0
            ? t('profile.signOutUnsent', { count: unsentCount })
            : t('profile.signOutMessage')
        }
        confirmLabel={t('profile.confirmSignOut')}
        isLoading={signOut.isPending}
        onConfirm={signOut.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
