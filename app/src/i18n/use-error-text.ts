import { ApiError, ConnectionError } from '@farm/core/api/client-errors';
import { useTranslation } from 'react-i18next';

import { allMessages } from './all-messages';

export function useErrorText() {
  const { t } = useTranslation();

  /** The text for a problem code or a zod message code. A newer server may send an unknown one. */
  function translateErrorCode(code: string): string {
    return t(`errors.${isKnownCode(code) ? code : 'unexpected'}`);
  }

  /** The text for anything that a request or a save has thrown. */
  function describeError(error: unknown): string {
    if (error instanceof ApiError) return translateErrorCode(error.problem.code);
    return t(error instanceof ConnectionError ? 'errors.serverUnreachable' : 'errors.unexpected');
  }

  return { translateErrorCode, describeError };
}

function isKnownCode(code: string): code is keyof typeof allMessages.errors {
  return code in allMessages.errors;
}
