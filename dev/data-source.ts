import { basename } from 'node:path';

import { type Environment, readEnvironment, readEnvironmentFile } from './environment';
import type { DevOptions } from './options';
import { loadRecordedSource } from './stand-ins/imagery/recorded-source';
import { createScriptedSource } from './stand-ins/imagery/scripted-source';
import { createSimulatedSource } from './stand-ins/imagery/simulated-source';
import type { StandInData } from './stand-ins/stand-ins';

const LIVE_SETTINGS = [
  'MAP_STYLE_URL',
  'MAP_TILE_ORIGINS',
  'STAC_URL',
  'STAC_COLLECTION',
  'WEATHER_FORECAST_URL',
  'WEATHER_ARCHIVE_URL',
  'WEATHER_API_KEY',
  'SOIL_WCS_URL',
];

interface DataSource extends StandInData {
  name: string;
  environment: Environment;
}

/** Where imagery, weather and soil come from: the real services, a recorded site or the simulation. */
export async function loadDataSource({ live, site }: DevOptions): Promise<DataSource> {
  if (live) {
    const configured = { ...readEnvironmentFile('.env.example'), ...readEnvironment() };
    const environment = Object.fromEntries(LIVE_SETTINGS.map((name) => [name, configured[name]]));
    return { name: 'live', imagerySource: createScriptedSource(), environment };
  }
  if (site) {
    const imagerySource = await loadRecordedSource(site);
    return { name: `site_${basename(site)}`, imagerySource, siteDirectory: site, environment: {} };
  }
  return {
    name: 'simulated',
    imagerySource: createSimulatedSource(),
    environment: {
      IMAGERY_CREDIT_EN: 'Simulated imagery, not from a satellite',
      IMAGERY_CREDIT_TR: 'Simülasyon görüntüsüdür, uydudan alınmamıştır',
    },
  };
}
