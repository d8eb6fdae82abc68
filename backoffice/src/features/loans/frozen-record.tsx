import { Stack, Typography } from '@mui/material';

import { useFormats } from '../../i18n/use-formats';
import { useLanguage } from '../../i18n/use-language';
import { useText } from '../../i18n/use-text';
import { Panel } from '../../ui/panel';
import { Term, TermList } from '../../ui/term-list';
import { RecordPanel } from '../record/record-panel';
import { describeChange } from './describe-change';
import type { ReviewedField } from './field-notices';

/** What is true today comes in panels of its own, so that the record holds only what was submitted. */
export function FrozenRecord(reviewedField: ReviewedField) {
  const { record, changes, overlaps } = reviewedField;
  const presentBoundaries = changes.flatMap((change) =>
    change.kind === 'redrawn' ? [change.polygon] : [],
  );

  return (
    <Stack spacing={2}>
      {overlaps.length > 0 && <OverlapsPanel {...reviewedField} />}
      {changes.length > 0 && <ChangesPanel {...reviewedField} />}
      <RecordPanel
        record={record}
        presentShapeGroups={[
          { kind: 'overlap', polygons: overlaps.flatMap(({ sharedPolygons }) => sharedPolygons) },
          { kind: 'presentBoundary', polygons: presentBoundaries },
        ]}
      />
    </Stack>
  );
}

function OverlapsPanel({ overlaps }: ReviewedField) {
  const t = useText();
  const { formatPercent } = useFormats();

  return (
    <Panel title={t('review.overlaps')}>
      {overlaps.map(({ overlapPct, ownFieldName }, index) => {
        const share = formatPercent(overlapPct);
        return (
          <Typography key={index} variant="body2">
            {ownFieldName === null
              ? t('review.foreignOverlap', { share })
              : t('review.ownOverlap', { share, name: ownFieldName })}
          </Typography>
        );
      })}
    </Panel>
  );
}

function ChangesPanel({ record, changes }: ReviewedField) {
  const t = useText();
  const language = useLanguage();

  return (
    <Panel title={t('review.changes')}>
      <TermList>
        {changes.map((change, index) => (
          <Term key={index} label={t(`review.changeKinds.${change.kind}`)}>
            {describeChange(change, record.field.areaHa, language)}
          </Term>
        ))}
      </TermList>
    </Panel>
  );
}
