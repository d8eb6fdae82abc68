import type { Coordinates } from '../geometry/polygon';
import { parseCoordinates } from './parse-coordinates';
import { parseMapLink } from './parse-map-link';

const LINK_PATTERN = /^(?:https?:\/\/|geo:|[a-z][\w.-]*\.[a-z]+\/)/i;

type PastedLocation =
  | { kind: 'coordinates'; coordinates: Coordinates }
  /** Such as a short link, which only its own server can resolve. */
  | { kind: 'linkWithoutCoordinates' }
  | { kind: 'text' };

/** Parses what a maps app copies or shares: coordinates, a link, or a title and a link. */
export function parsePastedLocation(text: string): PastedLocation {
  const link = text.split(/\s+/).find((word) => LINK_PATTERN.test(word));
  const coordinates =
    link === undefined
      ? parseCoordinates(text)
      : (parseMapLink(link) ?? parseCoordinates(text.replace(link, '')));
  if (coordinates) return { kind: 'coordinates', coordinates };
  return { kind: link === undefined ? 'text' : 'linkWithoutCoordinates' };
}
