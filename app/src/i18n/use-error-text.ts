import { ApiError, ConnectionError } from '@farm/core/api/client-errors';
import { useTranslation } from 'react-i18next';

/** The values of a message's placeholders. */
export type ErrorParams = Record<string, string | number>;

export function useErrorText() {
  const { t } = useTranslation();

  /** The text for a problem code or a zod message code. A newer server may send an unknown one. */
  function translateErrorCode(code: string, params?: ErrorParams): string {
    return t(`errors.${code}`, { ...params, defaultValue: t('errors.unexpected') });
  }

  /** The text for anything that a request or a save has thrown. */
  function describeError(error: unknown): string {
    if (error instanceof ApiError) return translateErrorCode(error.problem.code);
    return t(error instanceof ConnectionError ? 'errors.serverUnreachable' : 'errors.unexpected');
  }

  return { translateErrorCode, describeError };
}
