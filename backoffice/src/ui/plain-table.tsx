import { Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';
import type { ReactNode } from 'react';

export interface PlainColumn<Row> {
  label: string;
  align?: 'right';
  widthPx?: number;
  isSingleLine?: boolean;
  render: (row: Row) => ReactNode;
}

interface PlainTableProps<Row> {
  rows: Row[];
  columns: PlainColumn<Row>[];
}

/** A few fixed rows inside a panel. */
export function PlainTable<Row>({ rows, columns }: PlainTableProps<Row>) {
  return (
    <TableContainer tabIndex={0}>
      <Table
        size="small"
        sx={{
          '& tr > :first-of-type': { pl: 0 },
          '& tr > :last-of-type': { pr: 0 },
          '& tr:last-of-type td': { border: 0 },
        }}
      >
        <TableHead>
          <TableRow>
            {columns.map(({ label, align, widthPx }) => (
              <TableCell key={label} align={align} sx={{ width: widthPx }}>
                {label}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map((row, index) => (
            <TableRow key={index}>
              {columns.map(({ label, align, isSingleLine, render }) => (
                <TableCell
                  key={label}
                  align={align}
                  sx={{ whiteSpace: isSingleLine ? 'nowrap' : 'normal' }}
                >
                  {render(row)}
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
