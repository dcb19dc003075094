// A step is a function of the test's context. A string or a pattern presses the control so named.

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];

/** Prefers the topmost sheet or dialog, whose controls can have the names of those under it. */
async function findControl(page, name) {
  const modals = page.locator('[aria-modal="true"]');
  const root = (await modals.count()) > 0 ? modals.last() : page;
  const controls = CONTROL_ROLES.map((role) => root.getByRole(role, { name, exact: true }));
  return controls.reduce((union, control) => union.or(control)).first();
}

export function runSteps(...steps) {
  return async (context) => {
    for (const step of steps) {
      if (typeof step === 'function') await step(context);
      else await (await findControl(context.page, step)).click();
      await context.device.waitForIdle();
    }
  };
}

export function enterText(label, text) {
  return ({ page }) =>
    page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).last().fill(text);
}

export function waitForText(text) {
  return ({ page }) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Presses the control that opens a picker, and picks `file`: `{ name, mimeType, buffer }`. */
export function pickFile(controlName, file) {
  return async ({ page }) => {
    const chooser = page.waitForEvent('filechooser');
    await (await findControl(page, controlName)).click();
    await (await chooser).setFiles(file);
  };
}

export function goOffline({ device }) {
  return device.setAirplaneMode(true);
}
