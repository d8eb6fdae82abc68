import { describe, expect, it } from 'vitest';

import { buildRecordedSeason, buildRecordedZone } from '../../../../test/support/test-records';
import type { RecordedSeason } from '../schemas';
import { describeSeason } from './describe-season';
import { describeZone } from './describe-zone';

function findRow(season: RecordedSeason, label: string) {
  return describeSeason(season, season.end, 'tr')
    .sections.flatMap(({ rows }) => rows)
    .find((row) => row.label === label);
}

describe('describeSeason', () => {
  it('writes the cost in lira with Turkish separators', () => {
    const season = buildRecordedSeason();
    season.declared.totals.cost = { kurus: 2_501_000, kurusPerDekar: 125_050 };
    expect(findRow(season, 'Masraf')).toMatchObject({
      value: '1.250,50 TL/dekar',
      note: 'Toplam 25.010,00 TL',
    });
  });

  it('does not present the usual start of a crop as a declared sowing date', () => {
    const season = buildRecordedSeason({ declared: { sowingDate: null } });
    expect(findRow(season, 'Ekim tarihi')?.value).toBe('Kayıt yok');
  });

  it('says how many days a partial weather total covers', () => {
    const season = buildRecordedSeason();
    season.observed.weather.totals.precipMm.coveredDayCount = 150;
    expect(findRow(season, 'Toplam yağış')?.note).toBe('Verisi olan gün: 150 / 160');
  });

  it('does not show missing weather as zero', () => {
    const season = buildRecordedSeason();
    season.observed.weather.totals.frostDays = { total: null, coveredDayCount: 0 };
    expect(findRow(season, 'Donlu günler')?.value).toBe('Veri yok');
  });

  it('does not call a season without images free of zones', () => {
    const season = buildRecordedSeason({ observed: { curve: [] } });
    expect(describeSeason(season, season.end, 'en').zones.emptyText).toBe(
      'No clear image in this season',
    );
  });
});

describe('describeZone', () => {
  it("lists an owner's resolution as declared", () => {
    expect(describeZone(buildRecordedZone(), 1, 'en').declaredRows).toEqual([
      { label: 'State', value: 'Resolved, 27 Jul 2026' },
      { label: 'Found in the field', value: 'Animal damage' },
    ]);
  });

  it('lists a recovery as observed', () => {
    const { rows } = describeZone(buildRecordedZone({ closedReason: 'recovered' }), 1, 'en');
    expect(rows).toContainEqual({ label: 'State', value: 'The plants recovered, 27 Jul 2026' });
  });
});
