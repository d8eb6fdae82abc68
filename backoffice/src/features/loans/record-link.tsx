import { Link as MuiLink } from '@mui/material';
import { Link, useSearchParams } from 'react-router';

const FIELD_PARAM = 'field';

/** The field whose record is open, or null on the application's own tab. */
export function useSelectedFieldId(): string | null {
  const [searchParams] = useSearchParams();
  return searchParams.get(FIELD_PARAM);
}

/** The link replaces the history entry, so that Back returns to the queue. */
export function getRecordLinkProps(fieldId: string | undefined) {
  return {
    component: Link,
    to: { search: fieldId ? `?${FIELD_PARAM}=${fieldId}` : '' },
    replace: true,
  };
}

export function RecordLink({ field }: { field: { id: string; name: string } }) {
  return (
    <MuiLink {...getRecordLinkProps(field.id)} sx={{ overflowWrap: 'anywhere' }}>
      {field.name}
    </MuiLink>
  );
}
