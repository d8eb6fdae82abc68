import { useEffect } from 'react';

import { useLanguage } from '../i18n/use-language';
import { useText } from '../i18n/use-text';

/** Keeps the tab's title and the document's language in the chosen language. */
export function DocumentHead() {
  const t = useText();
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return <title>{`${t('ui.backOffice')} · ${t('ui.productName')}`}</title>;
}
