import type { Coordinates } from '../geometry/polygon';
import { parseCoordinates } from './parse-coordinates';

const LATITUDE = '(?<latitude>-?[\\d.]+)';
const LONGITUDE = '(?<longitude>-?[\\d.]+)';
/** Search text, which may be a place name. A label in parentheses may follow it. */
const TEXT = '(?<text>[^&#/?(@]+)';

// In each list the pins precede the view's center, which can be kilometers from the pin.

/** Google Maps, Apple Maps, OpenStreetMap and `geo:` URIs. */
const LATITUDE_FIRST_PATTERNS = [
  // Google appends the selected place after those viewed before it.
  `^.*!3d${LATITUDE}!4d${LONGITUDE}`,
  `^(?=.*[?&]mlat=${LATITUDE})(?=.*[?&]mlon=${LONGITUDE})`,
  `[?&]coordinate=${TEXT}`,
  `[?&](?:destination|daddr)=${TEXT}`,
  `[?&](?:q|query)=(?:loc:)?${TEXT}`,
  `/(?:place|search|dir/[^/]*)/${TEXT}`,
  // "geo:0,0" is Android's placeholder in front of a query.
  `^geo:(?!0,0\\?)${LATITUDE},${LONGITUDE}`,
  `(?:/@|[?&](?:ll|center)=)${LATITUDE}, ?${LONGITUDE}`,
  `#map=[\\d.]+/${LATITUDE}/${LONGITUDE}`,
];

/** Yandex writes longitude first, except in search text and in a route's stops. */
const YANDEX_PATTERNS = [
  `[?&](?:pt|whatshere\\[point\\]|poi\\[point\\])=${LONGITUDE},${LATITUDE}`,
  `[?&]rtext=[^&]*~${LATITUDE},${LONGITUDE}`,
  `(?:[?&]text=|/search/)${TEXT}`,
  `[?&]ll=${LONGITUDE},${LATITUDE}`,
];

const YANDEX_HOST_PATTERN = /^(?:https?:\/\/)?(?:[\w-]+\.)*(?:yandex|ya)\./i;

/** The pin of a maps link, or else the center of its view. Null if `link` contains neither. */
export function parseMapLink(link: string): Coordinates | null {
  const decodedLink = decodeLink(link);
  const patterns = YANDEX_HOST_PATTERN.test(link) ? YANDEX_PATTERNS : LATITUDE_FIRST_PATTERNS;
  return patterns.map((pattern) => matchCoordinates(decodedLink, pattern)).find(Boolean) ?? null;
}

function matchCoordinates(link: string, pattern: string): Coordinates | null {
  const groups = new RegExp(pattern, 'i').exec(link)?.groups;
  if (!groups) return null;
  const { text, latitude = '', longitude = '' } = groups;
  return parseCoordinates(text ?? `${latitude}° ${longitude}°`);
}

function decodeLink(link: string): string {
  try {
    return decodeURIComponent(link.replaceAll('+', ' '));
  } catch {
    // A truncated link can end inside a percent escape.
    return link;
  }
}
