import { escape, round } from 'es-toolkit';

type Attributes = Record<string, string | number>;

/** `children` is markup. Text goes through `createText`. */
export function createElement(
  name: string,
  attributes: Attributes,
  children: string[] = [],
): string {
  const pairs = Object.entries(attributes).map(
    ([key, value]) => ` ${key}="${typeof value === 'number' ? round(value, 2) : escape(value)}"`,
  );
  return `<${name}${pairs.join('')}>${children.join('')}</${name}>`;
}

export function createText(text: string, attributes: Attributes): string {
  return createElement('text', attributes, [escape(text)]);
}

export function createSvg(
  { width, height, ...attributes }: Attributes & { width: number; height: number },
  children: string[],
): string {
  const root = {
    xmlns: 'http://www.w3.org/2000/svg',
    viewBox: `0 0 ${width} ${height}`,
    width,
    height,
  };
  return createElement('svg', { ...root, ...attributes }, children);
}
