// Steps that the browser tests of the team, the plan and access take.
import {button} from './browser.js';

export const openFromDrawer = async (page, label) => {
  await page.getByRole('tab', {name: 'More'}).tap();
  await button(page.getByRole('dialog'), label).tap();
};

// What a screen reader calls each control on screen, of these roles.
export const controlsOn = async (page, roles = 'button|textbox') => {
  const outline = await page.locator('body').ariaSnapshot();
  const named = new RegExp(`- '?(?:${roles}) "(.*?)"`, 'g');
  return [...outline.matchAll(named)].map(([, name]) => name);
};

const EDITING =
  /^(add|new|edit|delete|remove|save|book|move|mark|start|complete|cancel|archive|record|void|send|email invoice|invite|clock|take|choose a job|change name|set|extend)\b|^(photo|receipt|invoice|payment|expense|caption)$| actions$/i;

export const editControlsOn = async page =>
  (await controlsOn(page)).filter(name => EDITING.test(name));
