import { useApi } from '../../api/api-context';
import { useLanguage } from '../../i18n/use-language';

/** Returns a function that has a code sent to `contact`, in the app's language. */
export function useRequestCode() {
  const api = useApi();
  const language = useLanguage();
  return (contact: string) => api.requestCode({ body: { contact, language } });
}
