import type { Parcel } from '@farm/core/boundaries/schemas';
import { MAX_FIELD_NAME_LENGTH } from '@farm/core/fields/schemas';
import { SQUARE_METERS_PER_HECTARE } from '@farm/core/numbers/hectare';
import { deburr, mapKeys } from 'es-toolkit';

/** Property names after `normalizeKey`, in order of preference. */
const KEYS = {
  name: ['name', 'ad', 'adi', 'isim', 'tarlaadi', 'tarla', 'fieldname', 'title'],
  neighborhood: ['mahalle', 'mahallead', 'mahalleadi', 'koy'],
  ada: ['ada', 'adano'],
  parsel: ['parselno', 'parsel'],
  registeredArea: ['tapualani', 'tapualan', 'alan'],
};

/** The register has at most two decimals, so a separator before three digits groups thousands. */
const REGISTERED_AREA = /^(\d{1,12}|\d{1,3}(?:[., ]\d{3}){1,3})(?:[.,](\d{1,2}))?(?: ?m[2²])?$/;
const UNDECODED_CHARACTER = '\uFFFD';

type ParcelAttributes = Pick<Parcel, 'name' | 'ada' | 'parsel' | 'registeredAreaHa'>;

export function readAttributes(
  properties: Record<string, unknown>,
  defaultName: string,
): ParcelAttributes {
  const valuesByKey = mapKeys(properties, (_value, key) => normalizeKey(key));
  const findValue = (keys: string[]) => keys.map((key) => valuesByKey[key]).find(toText);
  const findText = (keys: string[]) => toText(findValue(keys));

  const name = findText(KEYS.name);
  const parsel = findText(KEYS.parsel);
  // Outside the cadastre's layouts, the unit of an area is unknown.
  if (!parsel) return { name: name ?? defaultName };

  const ada = findText(KEYS.ada);
  const parcelNumber = ada ? `${ada}/${parsel}` : parsel;
  return {
    name: name ?? buildNumberedName(findText(KEYS.neighborhood) ?? '', parcelNumber),
    ada,
    parsel,
    registeredAreaHa: parseRegisteredAreaHa(findValue(KEYS.registeredArea)),
  };
}

/** A valid field name, in which `label` is shortened to leave room for `number`. */
export function buildNumberedName(label: string, number: string): string {
  const maxLabelLength = Math.max(0, MAX_FIELD_NAME_LENGTH - number.length - 1);
  return toText(`${label.slice(0, maxLabelLength)} ${number}`) ?? number;
}

function normalizeKey(key: string): string {
  return deburr(key)
    .toLowerCase()
    .replace(/[\s_-]/g, '');
}

/** `value` as text that is valid in a field's name, or undefined when it is empty or garbled. */
function toText(value: unknown): string | undefined {
  if (typeof value !== 'string' && !Number.isFinite(value)) return undefined;
  const text = String(value)
    .normalize()
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim()
    .slice(0, MAX_FIELD_NAME_LENGTH)
    .replace(/\p{Surrogate}/gu, '')
    .trim();
  return text === '' || text.includes(UNDECODED_CHARACTER) ? undefined : text;
}

function parseRegisteredAreaHa(areaM2: unknown): number | undefined {
  const text = typeof areaM2 === 'number' ? areaM2.toFixed(2) : toText(areaM2);
  const [, integerPart, decimals = '0'] = REGISTERED_AREA.exec(text ?? '') ?? [];
  if (!integerPart) return undefined;
  const areaHa =
    Number(`${integerPart.replace(/\D/g, '')}.${decimals}`) / SQUARE_METERS_PER_HECTARE;
  return Number(areaHa.toFixed(6));
}
