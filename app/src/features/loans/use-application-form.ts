import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n/use-language';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useForm } from '../../ui/form/use-form';
import { useToast } from '../../ui/toast';
import { useSaveDraft, useSubmitApplication } from './application-mutations';
import {
  type ApplicationFormContext,
  createApplicationFormSchema,
  createInitialValues,
} from './form-values';

type FormAction = 'saveDraft' | 'submit';

export function useApplicationForm({ campaign, draft, fields }: ApplicationFormContext) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation<ScreenProps<'LoanApplication'>['navigation']>();
  const showToast = useToast();
  // Every attempt sends the same id, so a retry after a lost response adds no second application.
  const [newId] = useState(useServices().ids.createId);
  const id = draft?.id ?? newId;
  const mutations = { saveDraft: useSaveDraft(id), submit: useSubmitApplication(id) };
  // Formik passes no argument from a button to its submit handler.
  const actionRef = useRef<FormAction>('saveDraft');

  const schema = useMemo(
    () => createApplicationFormSchema({ campaign, draft, fields }, language),
    [campaign, draft, fields, language],
  );
  const form = useForm({
    schema,
    initialValues: createInitialValues({ campaign, draft, fields }, language),
    submit: (input) =>
      mutations[actionRef.current].mutateAsync({ ...input, campaignId: campaign?.id }),
    onSuccess: ({ outcome }) => {
      showToast(t(`loans.outcomes.${outcome}`));
      navigation.popTo('MyApplications');
    },
  });

  function getButtonProps(action: FormAction) {
    return {
      isLoading: mutations[action].isPending,
      isDisabled: !form.canSubmit || form.isSubmitting,
      onPress: () => {
        actionRef.current = action;
        form.handleSubmit();
      },
    };
  }

  return {
    form,
    getButtonProps,
    validAmount: schema.shape.amount.safeParse(form.values.amount).data,
    validFieldIds: schema.shape.fieldIds.safeParse(form.values.fieldIds).data ?? [],
    validTermMonths: schema.shape.termMonths.safeParse(form.values.termMonths).data,
  };
}
