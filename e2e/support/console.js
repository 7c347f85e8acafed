import { giveSession } from './consoleSession.js';
import { expect, test as base } from './test.js';

export const test = base.extend({
  /** `visit(path)` opens a console page as an admin. */
  visit: async ({ page, tenant }, provide) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.message));
    page.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        faults.push(message.text());
      }
    });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await giveSession(page.context(), tenant);
    await provide(path => page.goto(`${tenant.serverUrl}/console${path}`));
    expect(faults).toEqual([]);
  },
});

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

export const goTo = (page, name) =>
  page.getByRole('navigation').getByRole('link', { name }).click();

export const rows = scope => scope.locator('tbody').getByRole('row');

export const row = (scope, hasText) => rows(scope).filter({ hasText });

/** Picks from a row's menu, and returns the dialog that opens. */
export const rowAction = async (page, name, action) => {
  await button(page, `Actions for ${name}`).click();
  await page.getByRole('menuitem', { name: action }).click();
  return page.getByRole('dialog');
};

/** Presses a dialog's button and waits until the dialog has closed. */
export const finish = async (dialog, name) => {
  await button(dialog, name).click();
  await expect(dialog).toBeHidden();
};

export const searchAndPick = async (dialog, label, text) => {
  await dialog.getByLabel(label).fill(text);
  await dialog.page().getByRole('option', { name: text }).click();
};
