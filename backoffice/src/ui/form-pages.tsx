import type { ReactElement } from 'react';
import { Create, Edit, type RaRecord } from 'react-admin';

/** The create and edit pages of a resource whose records have a `version`. */
export function createFormPages(form: ReactElement, maxWidthPx = 760) {
  // The card's default, `hidden`, disables `position: sticky` inside it.
  const sx = { maxWidth: maxWidthPx, '& .RaCreate-card, & .RaEdit-card': { overflow: 'clip' } };
  return {
    create: (
      <Create redirect="list" sx={sx}>
        {form}
      </Create>
    ),
    edit: (
      <Edit mutationMode="pessimistic" transform={addVersion} sx={sx}>
        {form}
      </Edit>
    ),
  };
}

function addVersion(values: object, options?: { previousData: RaRecord & { version: number } }) {
  return { ...values, version: options?.previousData.version };
}
