// A browser has no system text size, so this tells the app that it is 2, and doubles what it draws.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newJob, newOwner, sentInvoice} from '../testing/api.js';
import {button, follow, SCREENS, see, signInOn} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';

const rig = browserRig({startAt: '2026-09-15T15:00:00.000Z'});

const doubleTheScale = async route => {
  const response = await route.fetch();
  const script = await response.text();
  await route.fulfill({
    response,
    body: script.replaceAll('fontScale:1,', 'fontScale:2,'),
  });
};

// The words of these texts that run over two lines once all text is doubled.
const splitWordsIn = texts =>
  texts.evaluateAll(elements => {
    for (const text of document.querySelectorAll(
      'div[dir=auto]:not([data-doubled])',
    )) {
      text.dataset.doubled = true;
      text.style.fontSize = `${2 * parseFloat(getComputedStyle(text).fontSize)}px`;
    }
    return elements.flatMap(({firstChild: node}) =>
      [...node.data.matchAll(/[^\s-]+/g)]
        .filter(({0: word, index}) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return range.getClientRects().length > 1;
        })
        .map(([word]) => word),
    );
  });

test("with large text, no word of a statement's row or of a period's name is split", async () => {
  const owner = await newOwner(rig.site);
  const job = await newJob(owner, {title: 'Weatherproofing'});
  await sentInvoice(owner, job.id, 12400);
  const page = await rig.open();
  await page.route(/\/index-.*\.js$/, doubleTheScale);
  await signInOn(page, owner);

  await follow(page, `customers/${job.customerId}/statement`);
  await see(page, 'Weatherproofing');
  const inRow = await splitWordsIn(page.getByText('Weatherproofing'));
  await page.setViewportSize(SCREENS.tablet);
  await follow(page, 'expenses');
  await button(page, 'Previous month').waitFor();
  await see(page, 'September 2026');
  const inName = await splitWordsIn(page.getByText('September 2026'));
  assert.deepEqual([...inRow, ...inName], []);
});
