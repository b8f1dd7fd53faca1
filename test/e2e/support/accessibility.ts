import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function listViolations(page: Page) {
  // Legacy mode analyses in the page itself; the default opens a second page for each run.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ rule: id, html, failureSummary })),
  );
}

/** Polls, because an element that is still fading in has too little contrast. */
export async function expectAccessible(page: Page) {
  await expect.poll(() => listViolations(page), { intervals: [300, 1000, 5000] }).toEqual([]);
}

/** Lists the controls that are under 44 pt or cross a side of the window. */
export function listUnusableControls(phone: Page) {
  return phone
    .getByRole('main')
    .locator('button, input, textarea, [role=radio], [role=tab]')
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => {
          const { width, height, left, right } = control.getBoundingClientRect();
          return Math.round(Math.min(width, height)) < 44 || left < 0 || right > innerWidth;
        })
        .map((control) => control.ariaLabel ?? control.textContent),
    );
}
