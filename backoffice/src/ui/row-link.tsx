import type { MouseEvent, ReactNode } from 'react';
import { Link, useCreatePath, useRecordContext, useResourceContext } from 'react-admin';

/** Opens the record of a table's row. A keyboard cannot click the row itself. */
export function RowLink({ type, children }: { type: 'show' | 'edit'; children: ReactNode }) {
  const createPath = useCreatePath();
  const resource = useResourceContext();
  const id = useRecordContext()?.id;
  return (
    <Link
      to={createPath({ resource, id, type })}
      onClick={(event: MouseEvent) => event.stopPropagation()}
    >
      {children}
    </Link>
  );
}
