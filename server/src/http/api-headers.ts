/**
 * Sent with every response. Helmet's other headers protect only a page, and would be larger than
 * most JSON bodies, so `serveBackOffice` alone adds them.
 */
export const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};
