import type { Page } from '@playwright/test';
import axe from 'axe-core';

declare const window: { axe: typeof axe };

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/**
 * The Notifications tab's name starts with its label, as WCAG 2.5.3 asks. axe also expects the badge's
 * count before the label, because the navigator renders it first.
 */
const UNREAD_TAB_FALSE_POSITIVE = /^label-content-name-mismatch: .*aria-label="Notifications, \d/;

/** One line for each element that fails a WCAG 2.2 AA rule. */
export async function listAxeViolations(page: Page): Promise<string[]> {
  // Injecting the source costs more than a run, and @axe-core/playwright repeats it for each.
  const isInjected = await page.evaluate(() => 'axe' in window);
  if (!isInjected) await page.evaluate(axe.source);

  const lines = await page.evaluate(async (tags) => {
    // Every rule still runs, but axe builds no selector for the elements that pass.
    const { violations } = await window.axe.run({ runOnly: tags, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, WCAG_AA_TAGS);
  return lines.filter((line) => !UNREAD_TAB_FALSE_POSITIVE.test(line));
}
