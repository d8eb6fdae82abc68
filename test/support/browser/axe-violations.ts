import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** One line for each element that fails a WCAG 2.2 AA rule. */
export async function listAxeViolations(page: Page): Promise<string[]> {
  // No page has frames, and legacy mode saves opening a second page for each run.
  const axe = new AxeBuilder({ page }).withTags(WCAG_AA_TAGS).setLegacyMode();
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
