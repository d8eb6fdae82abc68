import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useOutbox, useUnsentWrites } from '../../../offline/outbox/outbox-context';
import { listSendableWrites } from '../../../offline/outbox/send-rules';
import { Button } from '../../../ui/button';
import { Screen } from '../../../ui/screen';
import { StateMessage } from '../../../ui/state-message';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';
import { useToast } from '../../../ui/toast';
import { UnsentRecordPanel } from './unsent-record-panel';
import { listUnsentRecords } from './unsent-records';

export function UnsentWorkScreen() {
  const { t } = useTranslation();
  const writes = useUnsentWrites();
  const hasWaitingWrite = listSendableWrites(writes).length > 0;

  return (
    <Screen title={t('outbox.title')} footer={hasWaitingWrite && <SendNowButton />}>
      <FlatList
        data={listUnsentRecords(writes)}
        renderItem={({ item }) => <UnsentRecordPanel record={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          hasWaitingWrite ? <Text color="mutedText">{t('outbox.explanation')}</Text> : null
        }
        ListEmptyComponent={
          <StateMessage
            icon="cloud-check-outline"
            title={t('outbox.empty.title')}
            message={t('outbox.empty.message')}
          />
        }
      />
    </Screen>
  );
}

function SendNowButton() {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: outbox.flush,
    onSuccess: () => {
      if (listSendableWrites(outbox.getWrites()).length > 0) showToast(t('outbox.stillWaiting'));
    },
  });
  return <Button kind="main" label={t('outbox.sendNow')} isLoading={isPending} onPress={mutate} />;
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
