import { describeSeason } from '@farm/core/record/display/describe-season';
import type { FieldRecord } from '@farm/core/record/schemas';
import { Tab, Tabs, Typography } from '@mui/material';
import { useState } from 'react';

import { useLanguage } from '../../i18n/use-language';
import { useText } from '../../i18n/use-text';
import { FieldMap } from './field-map';
import { RecordSection } from './record-section';
import { SeasonCurve } from './season-curve';
import { SeasonDetails } from './season-details';
import type { ShapeGroup } from './shape-layers';
import { VerdictWithReason } from './verdict';
import { ZoneMarker } from './zone-marker';

export interface RecordSeasonsProps {
  record: FieldRecord;
  /** Drawn on the map beneath the record's own shapes. */
  presentShapeGroups: ShapeGroup[];
}

export function RecordSeasons({ record, presentShapeGroups }: RecordSeasonsProps) {
  const t = useText();
  const language = useLanguage();
  const [seasonIndex, setSeasonIndex] = useState(0);
  const seasons = record.seasons.map((season) => ({
    ...season,
    display: describeSeason(season, record.asOf, language),
  }));
  const season = seasons[seasonIndex];
  const zones = season?.observed.zones ?? [];

  return (
    <>
      <Tabs
        aria-label={t('record.seasons')}
        variant="scrollable"
        value={seasonIndex}
        onChange={(_event, index: number) => setSeasonIndex(index)}
      >
        {seasons.map(({ start, display }) => (
          <Tab key={start} label={`${display.title} · ${display.period}`} />
        ))}
      </Tabs>
      <FieldMap
        shapeGroups={[
          ...presentShapeGroups,
          { kind: 'zone', polygons: zones.map(({ polygon }) => polygon) },
          { kind: 'frozenBoundary', polygons: [record.field.polygon] },
        ]}
      >
        {season?.display.zones.entries.map(({ id, number }) => {
          const zone = zones.find((candidate) => candidate.id === id);
          return zone && <ZoneMarker key={id} polygon={zone.polygon} number={number} />;
        })}
      </FieldMap>
      {season && (
        <>
          <RecordSection title={t('record.cropCheck')} origin="observed">
            <VerdictWithReason {...season.display.cropCheck} />
            <Typography variant="caption" color="textSecondary">
              {t('record.curve')}
            </Typography>
            <SeasonCurve season={season} />
          </RecordSection>
          <SeasonDetails {...season.display} />
        </>
      )}
    </>
  );
}
