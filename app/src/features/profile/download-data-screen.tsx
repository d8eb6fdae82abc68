import { ApiError } from '@farm/core/api/client-errors';
import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/use-is-online';
import { useErrorText } from '../../i18n/use-error-text';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Note } from '../../ui/note';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { Text } from '../../ui/text';
import { useRecentSignIn } from '../auth/use-recent-sign-in';
import { IconLine } from './icon-line';
import { useAccountExport } from './use-account-export';
import { useUnsentRecordCount } from './use-unsent-record-count';

const BYTES_PER_MB = 1024 * 1024;

export function DownloadDataScreen() {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const { requireRecentSignIn, reauthenticationDialog } = useRecentSignIn();
  const { download, byteCount } = useAccountExport(requireRecentSignIn);
  const unsentCount = useUnsentRecordCount();
  const isOnline = useIsOnline();
  const errorText =
    download.error instanceof ApiError
      ? describeError(download.error)
      : t('profile.download.failed');

  const footer = (
    <>
      {download.isError && <Banner tone="danger" message={errorText} />}
      {download.isPending && <DownloadProgress byteCount={byteCount} />}
      <Button
        kind="main"
        icon="download"
        label={t('profile.download.start')}
        isLoading={download.isPending}
        isDisabled={!isOnline}
        onPress={download.mutate}
      />
    </>
  );

  return (
    <Screen
      title={t('profile.download.title')}
      footer={footer}
      offlineMessage={t('ui.offline.blocked')}
    >
      <ScrollContent>
        {unsentCount > 0 && (
          <Banner icon="cloud-upload-outline" message={t('profile.download.unsent')} />
        )}
        <Panel title={t('profile.download.contents')}>
          <IconLine icon="table-large" text={t('profile.download.tables')} />
          <IconLine icon="image-multiple-outline" text={t('profile.download.photos')} />
        </Panel>
        <Note icon="wifi" text={t('profile.download.sizeHint')} />
      </ScrollContent>
      {reauthenticationDialog}
    </Screen>
  );
}

function DownloadProgress({ byteCount }: { byteCount: number }) {
  const { t } = useTranslation();
  // The system suspends the download when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Text color="mutedText">
      {t('profile.download.progress', { sizeMb: Math.floor(byteCount / BYTES_PER_MB) })}
    </Text>
  );
}
