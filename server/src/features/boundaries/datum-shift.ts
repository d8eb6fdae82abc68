import type { Position } from '@farm/core/geometry/polygon';
import proj4, { type Converter } from 'proj4';

import { ProblemError } from '../../http/problem-error';

/** Names, in EPSG's and Esri's spelling, of datums within about a meter of WGS 84. */
const WGS84_EQUIVALENT_DATUM =
  /wgs.?(19)?84|world.geodetic.system.1984|turef|turkish.national|itrf|etr[sf]|terrestrial.reference|sweref.?99/i;
const ED50_DATUM = /^(d_)?(european.(datum.)?1950|ed.?50)$/i;

/** EPSG transformation 1784, accurate to 2 m within `TURKIYE_BOUNDS`. */
const ED50_SHIFT_IN_TURKIYE = '-84.1,-101.8,-129.7,0,0,0.468,1.05';
/** EPSG transformation 1133, accurate to 10 m. */
const ED50_SHIFT_IN_EUROPE = '-87,-98,-121';
const TURKIYE_BOUNDS = { west: 25.62, south: 34.42, east: 44.83, north: 43.45 };

/** Gives the converter to WGS 84 for the surroundings of `position`, which is in the file's system. */
export type ConverterSelector = (position: Position) => Converter;

/** proj4 treats a datum without a shift as WGS 84, which can move a field by hundreds of meters. */
export function createConverterSelector(definition: string, datumName: string): ConverterSelector {
  if (ED50_DATUM.test(datumName)) return createEd50Selector(definition);

  const hasShift = 'datum_params' in new proj4.Proj(definition).datum;
  if (!hasShift && !WGS84_EQUIVALENT_DATUM.test(datumName)) {
    throw new ProblemError(
      'datumShiftUnknown',
      `The shift from datum "${datumName}" to WGS 84 is unknown; export the file in WGS 84`,
    );
  }
  const converter = proj4(definition, 'WGS84');
  return () => converter;
}

function createEd50Selector(definition: string): ConverterSelector {
  const turkishConverter = createEd50Converter(definition, ED50_SHIFT_IN_TURKIYE);
  const europeanConverter = createEd50Converter(definition, ED50_SHIFT_IN_EUROPE);
  const { west, south, east, north } = TURKIYE_BOUNDS;
  return (position) => {
    const [longitude, latitude] = europeanConverter.forward(position);
    const isInTurkiye =
      longitude > west && longitude < east && latitude > south && latitude < north;
    return isInTurkiye ? turkishConverter : europeanConverter;
  };
}

function createEd50Converter(definition: string, shift: string): Converter {
  const projection = new proj4.Proj(definition);
  projection.datum = new proj4.Proj(`+proj=longlat +ellps=intl +towgs84=${shift}`).datum;
  return proj4(projection, 'WGS84');
}
