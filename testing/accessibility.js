// What axe finds serious or critical on the screen that a page shows.
import axe from 'axe-core';

const SERIOUS = ['serious', 'critical'];

const withoutLooks = html => html.replace(/ (class|style)="[^"]*"/g, '');

export const accessibilityFaults = async page => {
  if (!(await page.evaluate('!!window.axe'))) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(
    "axe.run({resultTypes: ['violations'], selectors: false}).then(found => found.violations)",
  );
  return violations
    .filter(({impact}) => SERIOUS.includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(({html}) => `${id}: ${withoutLooks(html)}`),
    );
};
