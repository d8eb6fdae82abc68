import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** One line for each element that fails a WCAG 2.2 AA rule. */
export async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // Every rule still runs, but axe builds no selector for the elements that pass.
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_AA_TAGS)
    // No page has frames, and legacy mode saves opening a second page for each run.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
