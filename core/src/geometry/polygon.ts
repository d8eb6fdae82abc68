import { z } from 'zod';

export const positionSchema = z.tuple([z.number(), z.number()]);

/** WGS 84 degrees, in GeoJSON's order. */
export type Position = [longitude: number, latitude: number];

/** A closed ring: the last position repeats the first. */
export type Ring = Position[];

/** The shape of a GeoJSON polygon in a reply. Input is validated by `boundarySchema`. */
export const polygonSchema = z.object({
  type: z.literal('Polygon'),
  /** The outer ring, then the holes. */
  coordinates: z.array(z.array(positionSchema)),
});

export type Polygon = z.infer<typeof polygonSchema>;

export const coordinatesSchema = z.object({ latitude: z.number(), longitude: z.number() });

export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Closes each list of vertices into a ring. The first is the outer ring, and the rest are holes. */
export function createPolygon(vertexLists: Position[][]): Polygon {
  const coordinates = vertexLists.map((vertices) => [...vertices, ...vertices.slice(0, 1)]);
  return { type: 'Polygon', coordinates };
}

/** The positions of `ring` without consecutive duplicates and without the closing position. */
export function listVertices(ring: Ring): Position[] {
  const positions = ring.filter((position, index) => !isSamePosition(position, ring[index - 1]));
  return positions.length > 1 && isRingClosed(positions) ? positions.slice(0, -1) : positions;
}

export function isRingClosed(ring: Ring): boolean {
  const [first] = ring;
  return first !== undefined && isSamePosition(first, ring[ring.length - 1]);
}

/** Whether both polygons have the same edges, whatever their winding and first vertex. */
export function isSamePolygon(first: Polygon, second: Polygon): boolean {
  return serializeEdges(first) === serializeEdges(second);
}

function serializeEdges({ coordinates }: Polygon): string {
  const edges = coordinates.flatMap((ring) =>
    ring.slice(1).map((end, index) => [String(ring[index]), String(end)].sort().join(' ')),
  );
  return edges.sort().join(';');
}

function isSamePosition([longitude, latitude]: Position, other: Position | undefined): boolean {
  return longitude === other?.[0] && latitude === other[1];
}
