export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line in a search list, such as a district's province. */
  description?: string;
}
