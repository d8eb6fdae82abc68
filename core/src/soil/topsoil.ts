/** Means over the top 30 cm. Null where the soil map has no value, as in a city or a lake. */
export interface Topsoil {
  sandPct: number | null;
  siltPct: number | null;
  clayPct: number | null;
  ph: number | null;
  /** Water content by volume at 33 kPa. */
  fieldCapacityPct: number | null;
  /** Water content by volume at 1500 kPa. */
  wiltingPointPct: number | null;
}
