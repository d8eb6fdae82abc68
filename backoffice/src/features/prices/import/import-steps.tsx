import type { ImportPreview } from '@farm/core/prices/import-schemas';
import type { PriceMapping } from '@farm/core/prices/mapping-schemas';
import { useState } from 'react';
import { useNotify } from 'react-admin';
import { Navigate } from 'react-router';

import { useFormats } from '../../../i18n/use-formats';
import { useText } from '../../../i18n/use-text';
import { UnsavedChangesGuard } from '../../../ui/unsaved-changes-guard';
import { useDraftState } from '../../../ui/use-draft';
import { createMappingDraft, type MappingDraft } from './mapping-draft';
import { MappingStep } from './mapping-step';
import { PreviewStep } from './preview-step';
import type { PriceDecisions } from './price-decisions';
import { SheetDateInput } from './sheet-date-input';
import type { UploadedSheet } from './use-sheet-upload';

/** Holds all that the editor enters, so that it outlasts a change of step and a replaced `sheet`. */
export function ImportSteps({ sheet }: { sheet: UploadedSheet }) {
  const t = useText();
  const notify = useNotify();
  const { formatNumber } = useFormats();
  const [editedDraft, setEditedDraft] = useDraftState<MappingDraft | undefined>(
    'editedMapping',
    undefined,
  );
  // Undefined while the mapping is being edited.
  const [mapping, setMapping] = useDraftState('mapping', sheet.savedMapping);
  const [typedDate, setTypedDate] = useDraftState<string | undefined>('typedDate', undefined);
  const [decisions, setDecisions] = useDraftState<PriceDecisions>('decisions', {});
  const [isImported, setIsImported] = useState(false);

  if (isImported) return <Navigate to="/prices" />;

  function changeStep(nextMapping: PriceMapping | undefined) {
    setMapping(nextMapping);
    window.scrollTo({ top: 0 });
  }

  function confirmMapping(confirmedMapping: PriceMapping) {
    setEditedDraft(createMappingDraft(confirmedMapping));
    changeStep(confirmedMapping);
  }

  function finishImport({ added, changed, queried }: ImportPreview) {
    notify(
      t(queried.count > 0 ? 'priceImport.importedInPart' : 'priceImport.imported', {
        addedCount: formatNumber(added.count),
        changedCount: formatNumber(changed.count),
        queriedCount: formatNumber(queried.count),
      }),
    );
    setIsImported(true);
  }

  const renderStep = (sheetDate?: string) =>
    mapping ? (
      <PreviewStep
        sheetId={sheet.id}
        request={{ market: sheet.market, mapping, sheetDate }}
        isMappingEdited={editedDraft !== undefined}
        decisions={decisions}
        onDecide={setDecisions}
        onEditMapping={() => changeStep(undefined)}
        onImported={finishImport}
      />
    ) : (
      <MappingStep
        key={sheet.id}
        sheet={sheet}
        draft={editedDraft ?? createMappingDraft(sheet.savedMapping)}
        onChange={setEditedDraft}
        onConfirm={confirmMapping}
      />
    );
  const hasUnsavedInput = editedDraft !== undefined || Object.keys(decisions).length > 0;

  return (
    <>
      {hasUnsavedInput && <UnsavedChangesGuard />}
      {mapping?.date.kind === 'sheet' ? (
        <SheetDateInput
          key={sheet.id}
          sheetId={sheet.id}
          layout={mapping}
          typedDate={typedDate}
          onChange={setTypedDate}
        >
          {renderStep}
        </SheetDateInput>
      ) : (
        renderStep()
      )}
    </>
  );
}
