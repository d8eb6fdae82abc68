import type { Language } from '@farm/core/text/language';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n/use-language';
import { useServices } from '../../services/services';
import { ChoiceGroup } from '../../ui/choice-group';
import type { Option } from '../../ui/option';
import { Panel } from '../../ui/panel';
import { useErrorToast } from '../../ui/toast';

// Each is named in itself, so that it can be found from the other.
const languageOptions: Option<Language>[] = [
  { value: 'tr', label: 'Türkçe' },
  { value: 'en', label: 'English' },
];

export function LanguagePanel() {
  const { t, i18n } = useTranslation();
  const { secrets } = useServices();
  const language = useLanguage();
  const languageChange = useMutation({
    mutationFn: async (newLanguage: Language) => {
      await secrets.write('language', newLanguage);
      await i18n.changeLanguage(newLanguage);
    },
    onError: useErrorToast(),
  });

  return (
    <Panel title={t('profile.language')}>
      <ChoiceGroup
        label={t('profile.language')}
        options={languageOptions}
        value={language}
        onChange={languageChange.mutate}
      />
    </Panel>
  );
}
