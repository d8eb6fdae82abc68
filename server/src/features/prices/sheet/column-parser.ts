import { memoize } from 'es-toolkit';

import type { SheetCell } from './sheet-rows';

type ParsedCell<Value> = { value: Value } | { problem: 'invalid' | 'ambiguous' };

/**
 * Parses a column that could be in either of two notations. A cell that is valid in only one of
 * them is evidence for it. A cell with two different readings is read as follows:
 *
 * | Evidence for    | `chosenNotation` null | A | B         |
 * | --------------- | --------------------- | - | --------- |
 * | only A          | A                     | A | ambiguous |
 * | both or neither | ambiguous             | A | B         |
 */
export function createColumnParser<Notation extends string, Value>(options: {
  cells: SheetCell[];
  notations: [Notation, Notation];
  chosenNotation: Notation | null;
  parseCell: (cell: SheetCell, notation: Notation) => Value | null;
}): (cell: SheetCell) => ParsedCell<Value> {
  const { cells, notations, chosenNotation, parseCell } = options;
  const listReadings = memoize((cell: SheetCell) =>
    notations.flatMap((notation) => {
      const value = parseCell(cell, notation);
      return value === null ? [] : [{ notation, value }];
    }),
  );

  const evidence = new Set<Notation>();
  for (const cell of cells) {
    const [reading, otherReading] = listReadings(cell);
    if (reading && !otherReading) evidence.add(reading.notation);
  }
  const candidates = new Set(evidence.size === 1 ? evidence : []);
  if (chosenNotation !== null) candidates.add(chosenNotation);
  const [columnNotation] = candidates.size === 1 ? candidates : [];

  return (cell) => {
    const readings = listReadings(cell);
    const [reading, otherReading] = readings;
    if (!reading) return { problem: 'invalid' };
    if (!otherReading || otherReading.value === reading.value) return reading;
    return readings.find(({ notation }) => notation === columnNotation) ?? { problem: 'ambiguous' };
  };
}
