/**
 * togeojson drops a position that it cannot parse, which changes the boundary without an error.
 * It keeps this value, for which the polygon is later listed as `invalidPolygon`.
 */
const INVALID_ORDINATE = 'Infinity';
const INVALID_TUPLE = `${INVALID_ORDINATE},${INVALID_ORDINATE}`;
const MAX_TUPLE_LENGTH = 3;
/** togeojson drops a shorter ring, whose polygon would then not be listed. */
const MIN_RING_POSITIONS = 4;

/** Rewrites `document` in place, so that togeojson loses none of its rings or positions. */
export function normalizeKml(document: Document): void {
  for (const element of listElements(document, 'coordinates')) {
    const tuples = splitTuples(element.textContent).map(normalizeTuple);
    const isRing = element.parentNode?.nodeName === 'LinearRing';
    element.textContent = (isRing ? padRing(tuples) : tuples).join(' ');
  }
  // togeojson takes a polygon's first ring as the outer one, whatever its tag.
  for (const element of listElements(document, 'outerBoundaryIs')) {
    const polygon = element.parentNode;
    if (element.previousSibling) polygon?.insertBefore(element, polygon.firstChild);
  }
}

/** Rewrites `document` in place, so that togeojson loses none of its points. */
export function normalizeGpx(document: Document): void {
  for (const point of [...listElements(document, 'trkpt'), ...listElements(document, 'rtept')]) {
    for (const attribute of ['lon', 'lat']) {
      if (!isNumeral(point.getAttribute(attribute) ?? '')) {
        point.setAttribute(attribute, INVALID_ORDINATE);
      }
    }
  }
}

function listElements(document: Document, tagName: string): Element[] {
  return Array.from(document.getElementsByTagName(tagName));
}

/** Google Earth allows spaces around a tuple's commas. */
function splitTuples(text: string): string[] {
  return text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').split(' ').filter(Boolean);
}

function normalizeTuple(tuple: string): string {
  const ordinates = tuple.replace(/,$/, '').split(',');
  const [longitude = '', latitude = ''] = ordinates;
  const isValid =
    ordinates.length <= MAX_TUPLE_LENGTH && isNumeral(longitude) && isNumeral(latitude);
  return isValid ? `${longitude},${latitude}` : INVALID_TUPLE;
}

function padRing(tuples: string[]): string[] {
  const [first = INVALID_TUPLE] = tuples;
  const missingCount = Math.max(0, MIN_RING_POSITIONS - tuples.length);
  return [...tuples, ...Array<string>(missingCount).fill(first)];
}

function isNumeral(text: string): boolean {
  return text.trim() !== '' && Number.isFinite(Number(text));
}
