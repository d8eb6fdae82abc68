import {
  isReasonRequired,
  type StaffApplication,
  type StatusMove,
  statusMoveSchema,
} from '@farm/core/loans/staff-schemas';
import { POINTS_BY_REASON } from '@farm/core/score/score-rules';
import { TextInput, useNotify } from 'react-admin';

import { hasProblemCode } from '../../api/request-error';
import { useApiMutation } from '../../api/use-api-mutation';
import { useFormats } from '../../i18n/use-formats';
import { useText } from '../../i18n/use-text';
import { FormDialog } from '../../ui/form-dialog';
import { FormDraft } from '../../ui/form-draft';

/** In the order of their buttons. */
export const DECISIONS = ['approved', 'rejected', 'underReview', 'withdrawn'] as const;

export type Decision = (typeof DECISIONS)[number];

interface DecisionDialogProps {
  application: StaffApplication;
  status: Decision;
  /** `hasConflict` is true when the application's status had changed meanwhile. */
  onClose: (result: { hasConflict: boolean }) => void;
}

export function DecisionDialog({ application, status, onClose }: DecisionDialogProps) {
  const t = useText();
  const notify = useNotify();
  const { formatLira } = useFormats();
  const { id, amount, applicant, submission } = application;
  const move = useApiMutation((api, body: StatusMove) =>
    api.moveApplication({ params: { id }, body }),
  );

  function submitDecision({ reason }: StatusMove) {
    move.mutate(
      { status, reason },
      {
        onSuccess: () => {
          notify(t('loans.decisionSaved'));
          onClose({ hasConflict: false });
        },
        onError: (error) => {
          if (hasProblemCode(error, 'statusMoveNotAllowed')) onClose({ hasConflict: true });
        },
      },
    );
  }

  const label = t(`loans.decisions.${status}`);
  return (
    <FormDialog
      title={`${label}: ${submission.applicant.displayName}, ${formatLira(amount)}`}
      description={t(`loans.decisionHints.${status}`, {
        points: POINTS_BY_REASON.applicationSubmitted,
      })}
      submitLabel={label}
      schema={statusMoveSchema}
      initialValues={{ status }}
      mutation={move}
      onSubmit={submitDecision}
      onCancel={() => onClose({ hasConflict: false })}
    >
      <FormDraft name={`decision/${status}`} />
      <TextInput
        source="reason"
        label={t(isReasonRequired(status) ? 'loans.reason' : 'loans.optionalReason')}
        helperText={t('loans.reasonHint', { language: t(`ui.languages.${applicant.language}`) })}
        defaultValue=""
        parse={String}
        multiline
        minRows={3}
        autoFocus
      />
    </FormDialog>
  );
}
