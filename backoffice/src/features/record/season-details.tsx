import type {
  DisplayActivity,
  DisplaySeason,
  DisplaySection,
} from '@farm/core/record/display/display-types';
import { Stack, Typography } from '@mui/material';

import { useText } from '../../i18n/use-text';
import { Facts } from '../../ui/facts';
import { PlainTable } from '../../ui/plain-table';
import { RecordSection, RowFacts } from './record-section';
import { VerdictWithReason } from './verdict';

/** Everything observed, and then everything declared. */
export function SeasonDetails({ sections, activities, zones }: DisplaySeason) {
  return (
    <>
      <FactSections sections={sections.filter(({ origin }) => origin === 'observed')} />
      <ZoneSection {...zones} />
      <FactSections sections={sections.filter(({ origin }) => origin === 'declared')} />
      <ActivitySection {...activities} />
    </>
  );
}

function FactSections({ sections }: { sections: DisplaySection[] }) {
  return sections.map(({ title, origin, rows }) => (
    <RecordSection key={title} title={title} origin={origin}>
      <Facts>
        <RowFacts rows={rows} />
      </Facts>
    </RecordSection>
  ));
}

function ZoneSection({ title, origin, entries, emptyText }: DisplaySeason['zones']) {
  const t = useText();
  const declaredNote = t('record.origin.declared');

  return (
    <RecordSection title={title} origin={origin}>
      {entries.length === 0 && <Typography color="textSecondary">{emptyText}</Typography>}
      {entries.map((zone) => (
        <Stack key={zone.id} spacing={0.5} sx={{ pb: 1.5 }}>
          <Typography component="h4" variant="body2" sx={{ fontWeight: 'fontWeightBold' }}>
            {zone.title}
          </Typography>
          <Facts>
            <RowFacts rows={zone.rows} />
            <RowFacts rows={zone.declaredRows.map((row) => ({ ...row, note: declaredNote }))} />
          </Facts>
        </Stack>
      ))}
    </RecordSection>
  );
}

function ActivitySection({ title, origin, entries, emptyText }: DisplaySeason['activities']) {
  const t = useText();

  return (
    <RecordSection title={title} origin={origin}>
      {entries.length === 0 ? (
        <Typography color="textSecondary">{emptyText}</Typography>
      ) : (
        <PlainTable
          rows={entries}
          columns={[
            { label: t('record.date'), isSingleLine: true, render: ({ date }) => date },
            { label: t('record.activity'), render: (activity) => <ActivityCell {...activity} /> },
            {
              label: t('record.quantity'),
              align: 'right',
              isSingleLine: true,
              render: ({ quantity }) => quantity ?? '–',
            },
            {
              label: t('record.cost'),
              align: 'right',
              isSingleLine: true,
              render: ({ cost }) => cost ?? '–',
            },
            {
              label: t('record.satelliteCheck'),
              render: ({ check }) => check && <VerdictWithReason {...check} />,
            },
          ]}
        />
      )}
    </RecordSection>
  );
}

function ActivityCell({ title, note }: DisplayActivity) {
  return (
    <>
      {title}
      <Typography
        component="p"
        variant="caption"
        color="textSecondary"
        sx={{ minWidth: 140, overflowWrap: 'anywhere' }}
      >
        {note}
      </Typography>
    </>
  );
}
