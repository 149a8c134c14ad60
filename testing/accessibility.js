// What axe finds serious or critical on the screen that a page shows.
import axe from 'axe-core';

const SERIOUS = ['serious', 'critical'];

// What these find is never serious, and they are among the slowest.
const MILD_RULES = ['region', 'aria-allowed-role', 'landmark-one-main'];

const OPTIONS = {
  resultTypes: ['violations'],
  selectors: false,
  rules: Object.fromEntries(MILD_RULES.map(id => [id, {enabled: false}])),
};

const withoutLooks = html => html.replace(/ (class|style)="[^"]*"/g, '');

export const accessibilityFaults = async page => {
  if (!(await page.evaluate('!!window.axe'))) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(
    `axe.run(${JSON.stringify(OPTIONS)}).then(found => found.violations)`,
  );
  return violations
    .filter(({impact}) => SERIOUS.includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(({html}) => `${id}: ${withoutLooks(html)}`),
    );
};
