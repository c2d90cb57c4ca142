// Drives the whole app through its screens, on 6 January 2027.
import { randomUUID } from 'node:crypto';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { secrets } from '../../src/platform/secrets';
import { createStorage } from '../../src/platform/storage';
import { createSandboxBilling } from '../../src/services/sandbox-billing';
import { Root } from '../../src/shell/root';
import { createApp } from '../../src/state/app';
import { TYPED_TEST } from '../../../e2e/support/typed-test';

configure({ asyncUtilTimeout: 15_000 });
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) }));

/** Waits for the element, acts on it, and lets the writes that follow finish. */
export async function actOn(finding, event, ...data) {
  const element = await finding;
  await act(async () => void fireEvent(element, event, ...data));
}
export const press = (name, role = 'button') =>
  actOn(
    screen.findAllByRole(role, { name }).then(([first]) => first),
    'press',
  );
export const pressId = (id) => actOn(screen.findByTestId(id), 'press');
export const tab = (name) => press(name, 'tab');
export const type = (id, text) => actOn(screen.findByTestId(id), 'changeText', text);
export const typeIn = (label, text) =>
  actOn(
    screen.findAllByLabelText(label).then((nodes) => nodes.find((node) => node.type === 'TextInput')),
    'changeText',
    text,
  );
export const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
export const shows = (id, text) => waitFor(() => expect(screen.getByTestId(id)).toHaveTextContent(text));
export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function launch({ name = randomUUID(), backend = null } = {}) {
  const app = createApp({
    storage: createStorage(name),
    secrets,
    now: () => Date.now(),
    loadServices: async () => ({ backend, billing: createSandboxBilling(secrets, null, Date.now) }),
  });
  render(<Root app={app} />);
  await pass(0);
  await sees(/Not affiliated/);
  return name;
}

export async function enter(changes = {}) {
  await press('Male', 'radio');
  for (const [id, text] of Object.entries({
    ...TYPED_TEST,
    ...changes,
  }))
    await type(id, text);
}

/** The system ends the app at once, and it is opened again. */
export async function relaunch(name) {
  jest.clearAllTimers();
  screen.unmount();
  jest.clearAllTimers();
  await launch({ name });
}

/** Leaves the app on the page of a new group, whose members are rows of CSV. */
export async function startGroup(roster) {
  await press('Group test');
  await press('Start group test');
  await type('paste', roster);
  await press(/^Add \d/);
}

/** Enough of a server to sign in to. */
export const fakeBackend = (auth = {}) => ({
  auth: { signIn: async ({ email }) => ({ token: 'secret', user: { id: '1', email } }), ...auth },
  sync: { pull: async () => ({ unchanged: true }) },
});
