import { parseContact } from '@farm/core/auth/contact';
import { isValidNationalId } from '@farm/core/loans/national-id';
import type { Applicant } from '@farm/core/loans/schemas';
import { foldText } from '@farm/core/text/fold-text';
import { compact, uniq } from 'es-toolkit';
import { type Expression, sql } from 'kysely';

import { computeKeyedHash, listHashKeys } from '../../db/keyed-hash';
import type { Settings } from '../../settings';

interface SearchSource {
  applicant: Applicant;
  referenceNumber: number;
  nationalId: string;
}

/**
 * Every term that finds the application. Each prefix of a name's words is a term of its own, so a
 * search is an exact match on a GIN index, whose selectivity the planner estimates well.
 */
export function buildSearchTerms(
  settings: Settings,
  { applicant, referenceNumber, nationalId }: SearchSource,
): string[] {
  return uniq([
    ...splitWords(applicant.displayName).flatMap(listPrefixes),
    ...compact([applicant.phone, applicant.email]),
    String(referenceNumber),
    hashNationalId(settings.HASH_KEY, nationalId),
  ]);
}

/** The condition on `applications` that selects the matches of `search`. */
export function buildSearchCondition(settings: Settings, search: string): Expression<boolean> {
  if (!isValidNationalId(search)) return sql`search_terms @> ${listRequiredTerms(search)}`;
  // During a key rotation, a row has its hash under either key.
  const hashes = listHashKeys(settings).map((hashKey) => hashNationalId(hashKey, search));
  return sql`search_terms && ${hashes}`;
}

function listRequiredTerms(search: string): string[] {
  const contact = parseContact(search);
  if (contact) return [contact.address];
  const words = splitWords(search);
  // No terms would match every application.
  return words.length > 0 ? words : [search];
}

function splitWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

function listPrefixes(word: string): string[] {
  const letters = Array.from(word);
  return letters.map((_letter, index) => letters.slice(0, index + 1).join(''));
}

function hashNationalId(hashKey: string, nationalId: string): string {
  return computeKeyedHash({ HASH_KEY: hashKey }, `nationalId:${nationalId}`);
}
