import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

// What a user can do and see. Each function waits until its element is on the screen.

const CONTROL_ROLE = /^(button|tab|radio|checkbox|switch)$/;

/** A sheet or a dialog covers the controls under it. */
function getTopLayer() {
  const modal = screen.root.findAll((node) => node.type === 'Modal').at(-1);
  return modal ? within(modal) : screen;
}

function readText(node) {
  return typeof node === 'string' ? node : node.children.map(readText).join('');
}

/** Unlike `findBy`, this describes the screen once at the timeout, and not at every poll. */
function waitForScreen(getResult, description) {
  return waitFor(
    () => {
      const result = getResult();
      if (!result) throw new Error(`timed out waiting for ${description}`);
      return result;
    },
    {
      onTimeout(error) {
        const texts = screen.queryAllByText(/\w/).map(readText);
        return new Error(`${error.message}; the screen shows: ${texts.join(' | ')}`);
      },
    },
  );
}

/** `state` holds options of a role query, such as `{ checked: true }`. */
export function findControl(name, state) {
  return waitForScreen(
    () => getTopLayer().queryAllByRole(CONTROL_ROLE, { name, ...state })[0],
    `the control ${name}`,
  );
}

export function findField(label) {
  return waitForScreen(() => getTopLayer().queryByLabelText(label), `the field ${label}`);
}

/** Each name is one tap. */
export async function pressControls(...names) {
  for (const name of names) {
    fireEvent.press(await findControl(name, { disabled: false, busy: false }));
  }
}

export async function enterText(label, text) {
  fireEvent.changeText(await findField(label), text);
}

/** Resolves with the whole text of the first match. */
export async function expectText(text) {
  return readText(await waitForScreen(() => screen.queryAllByText(text)[0], `the text ${text}`));
}

export async function expectNoText(text) {
  await waitForScreen(() => screen.queryAllByText(text).length === 0, `no text ${text}`);
}

export async function expectControl(name, state) {
  await findControl(name, state);
}

export async function expectHeading(name) {
  await waitForScreen(
    () => getTopLayer().queryAllByRole('heading', { name })[0],
    `the heading ${name}`,
  );
}

export async function expectLabel(label) {
  await waitForScreen(() => screen.queryAllByLabelText(label)[0], `the label ${label}`);
}
