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

interface FormScreenProps<Values extends FormikValues> {
  form: Form<Values>;
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Lets the screen close with no question, as when its record is being deleted. */
  canDiscard?: boolean;
  /** Usually a `ScrollContent` that holds the inputs. */
  children: ReactNode;
}

/** A form with its main button pinned at the bottom. */
export function FormScreen<Values extends FormikValues>({
  form,
  title,
  subtitle,
  submitLabel,
  actions,
  canDiscard = false,
  children,
}: FormScreenProps<Values>) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();

  const footer = (
    <>
      {form.submitError && <Banner tone="danger" message={describeError(form.submitError)} />}
      <Button
        kind="main"
        label={form.submitError instanceof ConnectionError ? t('ui.retry') : submitLabel}
        isLoading={form.isSubmitting}
        isDisabled={!form.canSubmit}
        onPress={form.handleSubmit}
      />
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
