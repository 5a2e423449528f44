import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Rules about the HTML document and keyboard scrolling, which a phone's screen does not have. */
const BROWSER_ONLY_RULES = ['document-title', 'meta-viewport', 'scrollable-region-focusable'];

/** react-native-web takes the role from a sheet while another one covers it. */
const COVERED_SHEET_SELECTOR = '[aria-modal="true"]:not([role])';

/** Returns one line for each element that breaks WCAG 2.1 A or AA. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude(COVERED_SHEET_SELECTOR)
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) =>
        `${id}: ${failureSummary} ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
    ),
  );
}
