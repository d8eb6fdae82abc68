import { ConnectionError } from '@farm/core/api/client-errors';
import { FormikProvider, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '../../i18n/use-error-text';
import { Banner } from '../banner';
import { Button } from '../button';
import { Screen } from '../screen';
import { DiscardGuard } from './discard-guard';
import type { Form } from './use-form';

interface FormProps<Values extends FormikValues> {
  form: Form<Values>;
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Lets the screen close with no confirmation dialog, as when its record is being deleted. */
  canDiscard?: boolean;
  /** Usually a `ScrollContent` that holds the inputs. */
  children: ReactNode;
}

/** A form with its main button pinned at the bottom. */
export function FormScreen<Values extends FormikValues>({
  form,
  submitLabel,
  ...layout
}: FormProps<Values> & { submitLabel: string }) {
  const { t } = useTranslation();
  const submitButton = (
    <Button
      kind="main"
      label={form.submitError instanceof ConnectionError ? t('ui.retry') : submitLabel}
      isLoading={form.isSubmitting}
      isDisabled={!form.canSubmit}
      onPress={form.handleSubmit}
    />
  );
  return <FormLayout form={form} buttons={submitButton} {...layout} />;
}

/** `FormScreen` for a form that has buttons of its own. */
export function FormLayout<Values extends FormikValues>({
  form,
  title,
  subtitle,
  buttons,
  actions,
  canDiscard = false,
  children,
}: FormProps<Values> & { buttons: ReactNode }) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();

  const footer = (
    <>
      {form.submitError && <Banner tone="danger" message={describeError(form.submitError)} />}
      {buttons}
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={actions}
      footer={footer}
      offlineMessage={t(form.worksOffline ? 'ui.offline.queued' : 'ui.offline.blocked')}
    >
      <FormikProvider value={form}>{children}</FormikProvider>
      <DiscardGuard hasUnsavedChanges={form.dirty && !canDiscard} />
    </Screen>
  );
}
