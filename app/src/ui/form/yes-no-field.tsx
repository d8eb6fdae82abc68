import { useTranslation } from 'react-i18next';

import { ChoiceField } from './choice-field';

export function YesNoField(props: { name: string; label: string; hint?: string }) {
  const { t } = useTranslation();
  const options = [
    { value: true, label: t('ui.yes') },
    { value: false, label: t('ui.no') },
  ];
  return <ChoiceField options={options} {...props} />;
}
