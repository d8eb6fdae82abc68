import '@fontsource/barlow/500.css';
import '@fontsource/barlow/600.css';
import '@fontsource/barlow-semi-condensed/600.css';
import '@fontsource/barlow-semi-condensed/700.css';
import './zod-config';

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { createSession } from './api/session';
import { createBackOffice } from './back-office';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with the id "root"');

const session = createSession({
  baseUrl: location.origin,
  fetch: (url, init) => fetch(url, { ...init, cache: 'no-store' }),
  storage: sessionStorage,
});
// Writing a long text sends no request, so the server would count it as idle time.
document.addEventListener('input', () => void session.sendKeepAlive());

createRoot(container).render(
  <StrictMode>{createBackOffice(session, navigator.languages)}</StrictMode>,
);
