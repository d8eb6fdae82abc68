import type { AuditEntry } from '@farm/core/staff/audit-schemas';
import { Box } from '@mui/material';
import { sortBy } from 'es-toolkit';
import { useTranslate } from 'react-admin';
import { z } from 'zod';

import { auditMessages } from '../../i18n/messages/staff';
import { useFormats } from '../../i18n/use-formats';

/** PostgreSQL stores the keys by their length, which would put an end date before its start. */
const KEY_ORDER = Object.keys(auditMessages.detailKeys);

const instantSchema = z.iso.datetime();
const dateSchema = z.iso.date();

/** The server chooses the keys and values, so one that has no translation is shown as it is. */
export function AuditDetails({ details }: Pick<AuditEntry, 'details'>) {
  const translate = useTranslate();
  const { formatDate, formatDateTime, formatNumber } = useFormats();

  function formatValue(value: AuditEntry['details'][string]): string {
    if (typeof value === 'number') return formatNumber(value);
    const text = String(value ?? '–');
    if (instantSchema.safeParse(text).success) return formatDateTime(text);
    if (dateSchema.safeParse(text).success) return formatDate(text);
    return translate(`audit.detailValues.${text}`, { _: text });
  }

  const entries = sortBy(Object.entries(details), [([key]) => KEY_ORDER.indexOf(key)]);
  return entries.map(([key, value]) => (
    <Box key={key} sx={{ overflowWrap: 'anywhere' }}>
      {translate(`audit.detailKeys.${key}`, { _: key })}: {formatValue(value)}
    </Box>
  ));
}
