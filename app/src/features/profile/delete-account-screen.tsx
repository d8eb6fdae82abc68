import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../api/api-context';
import { useIsOnline } from '../../api/use-is-online';
import { useErrorText } from '../../i18n/use-error-text';
import type { ScreenProps } from '../../navigation/routes';
import { deleteUnsentWork, useOwnerStore } from '../../offline/owner-store';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { useSession } from '../auth/session-provider';
import { useRecentSignIn } from '../auth/use-recent-sign-in';
import { IconLine } from './icon-line';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const { requireRecentSignIn, reauthenticationDialog } = useRecentSignIn();
  const deleteAccount = useDeleteAccount();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => requireRecentSignIn().then(deleteAccount),
    onError: () => setIsConfirming(false),
  });

  const footer = (
    <>
      {deletion.isError && <Banner tone="danger" message={describeError(deletion.error)} />}
      <Button
        kind="danger"
        icon="trash-can-outline"
        label={t('profile.deletion.title')}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen
      title={t('profile.deletion.title')}
      footer={footer}
      offlineMessage={t('ui.offline.blocked')}
    >
      <ScrollContent>
        <Banner icon="bank-outline" message={t('profile.deletion.loanWarning')} />
        <Panel title={t('profile.deletion.contents')}>
          <IconLine icon="sprout-outline" text={t('profile.deletion.fields')} />
          <IconLine icon="file-document-outline" text={t('profile.deletion.applications')} />
          <IconLine icon="cellphone" text={t('profile.deletion.unsentWork')} />
        </Panel>
        <Button
          icon="download-outline"
          label={t('profile.deletion.downloadFirst')}
          onPress={() => navigation.navigate('DownloadData')}
        />
      </ScrollContent>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('profile.deletion.question')}
        message={t('profile.deletion.message')}
        confirmLabel={t('profile.deletion.confirm')}
        isLoading={deletion.isPending}
        onConfirm={deletion.mutate}
        onCancel={() => setIsConfirming(false)}
      />
      {reauthenticationDialog}
    </Screen>
  );
}

function useDeleteAccount() {
  const api = useApi();
  const ownerStore = useOwnerStore();
  const { endSession } = useSession();

  return async () => {
    await api.deleteAccount();
    try {
      await deleteUnsentWork(ownerStore);
    } finally {
      // This also deletes the cached queries and files.
      await endSession('accountDeleted');
    }
  };
}
