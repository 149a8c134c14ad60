// Steps on the customer and job screens that several browser tests take.
import {button, input, see} from './browser.js';

export const fillIn = async (page, values) => {
  for (const [label, text] of Object.entries(values)) {
    await input(page, label).and(page.locator('input, textarea')).fill(text);
  }
};

export const openTab = (page, name) =>
  page.getByRole('tab', {name, exact: true}).tap();

export const seeJobStatus = (page, status) =>
  see(
    page.getByRole('group', {name: 'Summary', exact: true}),
    new RegExp(`^${status}$`),
  );

export const fromMenu = async (page, menu, label) => {
  await button(page, menu).tap();
  await button(page.getByRole('dialog'), new RegExp(`^${label}`)).tap();
};

// Waits until the server has everything that the page saved.
export const allSent = page => button(page, 'Sync: up to date').waitFor();
