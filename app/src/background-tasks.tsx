import { useSession } from './features/auth/session-provider';
import { useSignOutSync } from './features/auth/use-sign-out-sync';
import { useCampaignPrefetch } from './features/campaigns/campaign-queries';
import { useApplicationPrefetch } from './features/loans/application-queries';
import { useInboxSync } from './features/notifications/inbox-queries';
import { usePushRegistrationSync } from './features/notifications/use-push-registration';
import { useFieldPrefetch } from './features/overview/use-field-prefetch';
import { useScorePrefetch } from './features/score/score-queries';
import { useDailyOpen } from './features/score/use-daily-open';

/** Runs the prefetches and syncs that belong to no screen. */
export function BackgroundTasks() {
  useSignOutSync();
  return useSession().session && <SignedInTasks />;
}

function SignedInTasks() {
  useFieldPrefetch();
  useScorePrefetch();
  useCampaignPrefetch();
  useApplicationPrefetch();
  useDailyOpen();
  useInboxSync();
  usePushRegistrationSync();
  return null;
}
