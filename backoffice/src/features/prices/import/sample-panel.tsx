import type { InspectionRequest, SheetInspection } from '@farm/core/prices/import-schemas';
import { type ColumnRole, findColumnRole } from '@farm/core/prices/mapped-columns';
import {
  Chip,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
} from '@mui/material';

import { useText } from '../../../i18n/use-text';
import { Panel } from '../../../ui/panel';

interface SamplePanelProps {
  inspection: SheetInspection;
  layout: InspectionRequest;
}

export function SamplePanel({ inspection, layout }: SamplePanelProps) {
  const t = useText();
  // Matched columns come first, because a wide sheet would scroll them out of view.
  const columns = inspection.columns
    .map((name, index) => ({ name, index, role: findColumnRole(layout, name) }))
    .sort((first, second) => Number(!first.role) - Number(!second.role));
  const getCellStyle = (role?: ColumnRole) =>
    role ? { bgcolor: 'action.hover', color: 'text.primary' } : { color: 'text.secondary' };

  return (
    <Panel title={t('priceMapping.sample')}>
      <TableContainer tabIndex={0}>
        <Table
          size="small"
          sx={{
            '& th, & td': { px: 1.25, py: 0.75, whiteSpace: 'nowrap', verticalAlign: 'bottom' },
          }}
        >
          <TableHead>
            <TableRow>
              <TableCell>{t('priceImport.row')}</TableCell>
              {columns.map(({ name, role }) => (
                <TableCell key={name} sx={getCellStyle(role)}>
                  {role && <Chip size="small" color="primary" label={t(`priceMapping.${role}`)} />}
                  <div>{name}</div>
                </TableCell>
              ))}
            </TableRow>
          </TableHead>
          <TableBody>
            {inspection.sampleRows.map(({ rowNumber, cells }, rowIndex) => (
              <TableRow key={rowIndex}>
                <TableCell sx={getCellStyle()}>{rowNumber}</TableCell>
                {columns.map(({ index, role }) => (
                  <TableCell key={index} sx={getCellStyle(role)}>
                    {cells[index]}
                  </TableCell>
                ))}
              </TableRow>
            ))}
          </TableBody>
        </Table>
      </TableContainer>
    </Panel>
  );
}
