import type { Verdict } from '../phenology/schemas';

/** Whether the producer stated a fact, or a satellite or weather service measured it. */
export type Origin = 'declared' | 'observed';

export interface DisplayVerdict {
  verdict: Verdict;
  label: string;
  reason: string;
}

export interface DisplayRow {
  label: string;
  value: string;
  note?: string | undefined;
}

export interface DisplayHeading {
  title: string;
  origin: Origin;
  originLabel: string;
}

export interface DisplaySection extends DisplayHeading {
  rows: DisplayRow[];
}

export interface DisplayList<Entry> extends DisplayHeading {
  emptyText: string;
  /** Newest first. */
  entries: Entry[];
}

export interface DisplayZone {
  id: string;
  /** The zone's label on the outline. */
  number: number;
  title: string;
  rows: DisplayRow[];
  declaredRows: DisplayRow[];
}

export interface DisplayActivity {
  id: string;
  date: string;
  title: string;
  quantity: string | null;
  cost: string | null;
  note: string | null;
  check: DisplayVerdict | null;
}

export interface DisplaySeason {
  title: string;
  period: string;
  cropCheck: DisplayVerdict;
  sections: DisplaySection[];
  zones: DisplayList<DisplayZone>;
  activities: DisplayList<DisplayActivity>;
}
