import { Admin, CustomRoutes, Resource } from 'react-admin';
import { Route } from 'react-router';

import { createAuthProvider } from './api/auth-provider';
import { createDataProvider } from './api/data-provider';
import { createQueryClient } from './api/query-client';
import type { Session } from './api/session';
import { SessionContext } from './api/session-context';
import { InvitationPage } from './features/auth/invitation-page';
import { SignInPage } from './features/auth/sign-in-page';
import { createI18nProvider } from './i18n/i18n-provider';
import { createPreferenceStore } from './preference-store';
import { resources } from './resources';
import { DeskLayout } from './ui/desk-layout';
import { darkTheme, lightTheme } from './ui/theme';
import { AccessDeniedPage, NotFoundPage } from './ui/unavailable-page';

export function createBackOffice(session: Session, languageTags: readonly string[]) {
  const queryClient = createQueryClient(session);
  return (
    <SessionContext value={session}>
      <Admin
        disableTelemetry
        requireAuth
        authProvider={createAuthProvider(session, resources)}
        dataProvider={createDataProvider(session, resources, queryClient)}
        i18nProvider={createI18nProvider(languageTags)}
        queryClient={queryClient}
        store={createPreferenceStore()}
        lightTheme={lightTheme}
        darkTheme={darkTheme}
        layout={DeskLayout}
        loginPage={SignInPage}
        catchAll={NotFoundPage}
        accessDenied={AccessDeniedPage}
        title="ui.backOffice"
      >
        {resources.map(({ name, pages }) => (
          <Resource key={name} name={name} {...pages} />
        ))}
        <CustomRoutes noLayout>
          <Route path="/invitation/:token" element={<InvitationPage />} />
        </CustomRoutes>
      </Admin>
    </SessionContext>
  );
}
