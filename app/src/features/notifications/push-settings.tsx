import { notificationKindSchema } from '@farm/core/notifications/schemas';
import { useTranslation } from 'react-i18next';

import { Note } from '../../ui/note';
import { Panel } from '../../ui/panel';
import { QueryView } from '../../ui/query-view';
import { ScrollContent } from '../../ui/scroll-content';
import { useErrorToast } from '../../ui/toast';
import { PushProblem } from './push-problem';
import { usePermissionRequest, usePushToggles } from './push-queries';
import { PushToggle } from './push-toggle';

export function PushSettings() {
  const { t } = useTranslation();
  const query = usePushToggles();
  const permissionRequest = usePermissionRequest();
  const showErrorToast = useErrorToast();

  return (
    <QueryView query={query}>
      {(toggles) => (
        <ScrollContent>
          <PushProblem
            wasRefused={permissionRequest.data === false}
            onRequestPermission={() =>
              permissionRequest.mutate(undefined, { onError: showErrorToast })
            }
          />
          <Panel title={t('notifications.settings.title')}>
            {notificationKindSchema.options.map((kind) => (
              <PushToggle
                key={kind}
                kind={kind}
                isOn={toggles[kind]}
                requestPermission={permissionRequest.mutateAsync}
              />
            ))}
          </Panel>
          <Note icon="information-outline" text={t('notifications.settings.note')} />
        </ScrollContent>
      )}
    </QueryView>
  );
}
