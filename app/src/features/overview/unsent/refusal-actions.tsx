import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorText } from '../../../i18n/use-error-text';
import { useOutbox } from '../../../offline/outbox/outbox-context';
import type { Write } from '../../../offline/outbox/write';
import { Button } from '../../../ui/button';
import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';
import { useErrorToast } from '../../../ui/toast';
import type { UnsentRecord } from './unsent-records';

/** The record or its field was deleted, so a retried or edited write would be refused too. */
const DELETION_CODES = ['fieldDeleted', 'activityDeleted'];

/** Why the server refused `write`, and what its owner can do about it. */
export function RefusalActions({ record, write }: { record: UnsentRecord; write: Write }) {
  const { t } = useTranslation();
  const { translateErrorCode } = useErrorText();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const onError = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const retry = useMutation({ mutationFn: () => outbox.retryWrite(write.id), onError });
  const discard = useMutation({
    mutationFn: () => outbox.discardRecord(write.recordKey),
    onSettled: () => setIsConfirming(false),
    onError,
  });

  const refusalCode = write.refusalCode ?? '';
  const hasContent = record.input !== undefined || record.photoId !== undefined;
  const canRetry = !DELETION_CODES.includes(refusalCode);
  const canEdit = canRetry && hasContent && refusalCode !== 'notFound';
  const openForm = () =>
    navigation.navigate('ActivityForm', { fieldId: record.fieldId, activityId: record.id });

  return (
    <>
      <Text color="danger">{translateErrorCode(refusalCode)}</Text>
      <View style={styles.buttons}>
        {canEdit && <Button label={t('outbox.edit')} onPress={openForm} style={styles.button} />}
        {canRetry && (
          <Button label={t('outbox.retry')} onPress={retry.mutate} style={styles.button} />
        )}
        <Button
          kind="danger"
          label={t('outbox.discard')}
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
      </View>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('outbox.discardDialog.title')}
        message={t('outbox.discardDialog.message')}
        confirmLabel={t('outbox.discardDialog.confirm')}
        isLoading={discard.isPending}
        onConfirm={discard.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
