import { expect } from '@playwright/test';
import axe from 'axe-core';

/** Fails if axe finds a serious or critical accessibility violation on the current screen. */
export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const fades = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations === 1);
    await Promise.allSettled(fades.map((animation) => animation.finished));
    // react-native-web removes the role of a modal that another covers, but keeps `aria-modal`.
    const selector = ':not([aria-modal]), [role]';
    globalThis.axe.configure({ rules: [{ id: 'aria-allowed-attr', selector }] });
    return (await globalThis.axe.run({ resultTypes: ['violations'], iframes: false })).violations;
  });
  const descriptions = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
  expect(descriptions).toEqual([]);
}
