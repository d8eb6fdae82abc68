import { Confirm } from 'react-admin';
import { useBeforeUnload, useBlocker } from 'react-router';

import { useText } from '../i18n/use-text';

/** While mounted, asks before the page is left. It is for input that no react-admin form holds. */
export function UnsavedChangesGuard() {
  const t = useText();
  const blocker = useBlocker(({ nextLocation }) => nextLocation.pathname !== '/login');
  useBeforeUnload((event) => event.preventDefault());

  return (
    <Confirm
      isOpen={blocker.state === 'blocked'}
      title={t('editing.leaveTitle')}
      content={t('editing.leaveWarning')}
      confirm={t('editing.leave')}
      cancel={t('editing.stay')}
      onConfirm={() => blocker.proceed?.()}
      onClose={() => blocker.reset?.()}
    />
  );
}
