import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/use-is-online';
import { useErrorText } from '../../i18n/use-error-text';
import { findRefusalCode } from '../../offline/outbox/send-rules';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Note } from '../../ui/note';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { StateMessage } from '../../ui/state-message';
import type { ParcelLoader } from './use-parcel-loader';

export function FileChoice({ picking, upload, currentFileName }: ParcelLoader) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const isOnline = useIsOnline();

  function getErrorText() {
    if (picking.isError) return t('boundaries.file.openFailed');
    if (picking.data?.status === 'tooLarge') return t('boundaries.file.tooLarge');
    return upload.error && `${currentFileName}: ${describeError(upload.error)}`;
  }

  const errorText = getErrorText();
  const footer = (
    <>
      {errorText !== null && <Banner tone="danger" message={errorText} />}
      {upload.isError && findRefusalCode(upload.error) === null && (
        <Button
          icon="refresh"
          label={t('ui.retry')}
          onPress={() => upload.mutate(upload.variables)}
        />
      )}
      <Button
        kind="main"
        label={t(upload.isPending ? 'boundaries.file.reading' : 'boundaries.file.choose')}
        isLoading={picking.isPending || upload.isPending}
        isDisabled={!isOnline}
        onPress={picking.mutate}
      />
    </>
  );

  return (
    <Screen title={t('boundaries.title')} footer={footer} offlineMessage={t('ui.offline.blocked')}>
      <ScrollContent>
        <StateMessage
          icon="file-marker-outline"
          title={t('boundaries.file.heading')}
          message={t('boundaries.file.source')}
        />
        <Note icon="information-outline" text={t('boundaries.file.formats')} />
      </ScrollContent>
    </Screen>
  );
}
