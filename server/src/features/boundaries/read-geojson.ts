import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { type CoordinateSystem, resolveSystemName, WGS84 } from './coordinate-system';

/** One polygon as its file gives it. */
export interface Shape {
  /** Not yet validated, so that one malformed polygon does not fail the file. */
  coordinates: unknown;
  system: CoordinateSystem;
  properties: Record<string, unknown>;
}

type ShapeContext = Omit<Shape, 'coordinates'>;

const arraySchema = z.array(z.unknown()).default([]).catch([]);

/** The members of every kind of GeoJSON object. */
const nodeSchema = z.object({
  type: z.string(),
  crs: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).optional().catch(undefined),
  features: arraySchema,
  geometry: z.unknown().optional(),
  geometries: arraySchema,
  coordinates: arraySchema,
});

const crsNameSchema = z.union([
  z.string(),
  z.object({ properties: z.object({ name: z.string() }) }).transform((crs) => crs.properties.name),
  z
    .object({ type: z.string(), properties: z.object({ code: z.coerce.number() }) })
    .transform((crs) => `${crs.type}:${crs.properties.code}`),
]);

/** Null when the JSON is not GeoJSON. */
export function readGeoJson(text: string): Shape[] | null {
  const roots = [JSON.parse(text) as unknown].flat();
  if (!nodeSchema.safeParse(roots[0]).success) return null;
  return roots.flatMap((root) => listShapes(root));
}

/** The polygons and closed lines of a GeoJSON object. Children inherit `crs` and `properties`. */
export function listShapes(
  value: unknown,
  inherited: ShapeContext = { system: WGS84, properties: {} },
): Shape[] {
  const { data: node } = nodeSchema.safeParse(value);
  if (!node) return [];
  const context = {
    system: node.crs ? resolveCrs(node.crs) : inherited.system,
    properties: { ...inherited.properties, ...node.properties },
  };
  const children = [
    ...node.features,
    ...node.geometries,
    ...(node.geometry ? [node.geometry] : []),
  ];
  return [
    ...listPolygons(node.type, node.coordinates).map((coordinates) => ({
      ...context,
      coordinates,
    })),
    ...children.flatMap((child) => listShapes(child, context)),
  ];
}

function resolveCrs(crs: unknown): CoordinateSystem {
  return resolveSystemName(crsNameSchema.safeParse(crs).data ?? JSON.stringify(crs));
}

function listPolygons(type: string, coordinates: unknown[]): unknown[] {
  switch (type) {
    case 'Polygon':
      return [coordinates];
    case 'MultiPolygon':
      return coordinates;
    case 'LineString':
      return listPolygons('MultiLineString', [coordinates]);
    case 'MultiLineString':
      return coordinates.filter(isClosedLine).map((line) => [line]);
    default:
      return [];
  }
}

function isClosedLine(line: unknown): boolean {
  return (
    Array.isArray(line) &&
    line.length > 1 &&
    isEqual(dropAltitude(line[0]), dropAltitude(line.at(-1)))
  );
}

function dropAltitude(position: unknown): unknown[] {
  return arraySchema.parse(position).slice(0, 2);
}
