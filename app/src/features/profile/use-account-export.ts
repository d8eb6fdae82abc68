import { profileRoutes } from '@farm/core/profile/routes';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/services';
import { useSession } from '../auth/session-provider';

/** Downloads the account's archive and shares it. Unmounting aborts the download. */
export function useAccountExport(requireRecentSignIn: () => Promise<void>) {
  const { t } = useTranslation();
  const { apiUrl, files } = useServices();
  const { session } = useSession();
  const [byteCount, setByteCount] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function shareArchive() {
    const controller = new AbortController();
    controllerRef.current = controller;
    setByteCount(0);
    await requireRecentSignIn();
    // Not through the API client, which would hold the whole archive in memory.
    await files.shareDownload({
      name: t('profile.download.fileName'),
      mediaType: profileRoutes.exportAccount.response.contentType,
      url: apiUrl + profileRoutes.exportAccount.path,
      headers: { authorization: `Bearer ${session?.token ?? ''}` },
      signal: controller.signal,
      onProgress: setByteCount,
    });
  }

  return { download: useMutation({ mutationFn: shareArchive }), byteCount };
}
