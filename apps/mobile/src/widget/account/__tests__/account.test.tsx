import { put, remove } from '@kesedar/core/record';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { enter, openApp, tap } from '#test/app';
import { commit, loadDevice } from '~/shared/db';

const email = 'deniz@example.test';
const tokens = { userId: 'deniz', accessToken: 'access', refreshToken: 'refresh' };
const SIGNED_IN = { session: { ...tokens, email }, sync: { userId: 'deniz', email, cursor: '1' } };
const FIELDS = { bank: 'Akbank', limit: 5e6, monthlyRate: '4.25', statementDay: 15 };

const GOLD = [
  put('Holding', {
    id: 'gold',
    type: 'gold-physical',
    instrumentId: 'gram-gold',
    createdAt: '2027-01-05T10:00:00Z',
  }),
  put('Transaction', {
    id: 'purchase',
    holdingId: 'gold',
    side: 'buy',
    date: '2027-01-05',
    entryOrder: 1,
    quantity: '10',
    unitPrice: '3000',
    currency: 'TRY',
  }),
];

const overdraft = (id) => put('Overdraft', { id, ...FIELDS });
const remote = (id) => ({
  entity: 'Overdraft',
  id,
  updatedAt: '2027-01-06T10:00:00.000Z',
  deleted: false,
  data: FIELDS,
});
const reply = (parts) => ({
  cursor: '2',
  changes: [],
  more: false,
  refused: [],
  reset: false,
  ...parts,
});
const refusal = (status, code) => () =>
  Promise.reject(
    new AxiosError(code, '', {}, {}, { status, data: { error: { code, message: '' } } })
  );
const unauthorised = refusal(401, 'unauthorised');

const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const heldIds = async () => (await loadDevice()).book.Overdraft.map(({ id }) => id).sort();

let sync;
const sent = () => sync.mock.calls.flatMap(([{ data }]) => JSON.parse(data).changes);
const sentIds = () => sent().map(({ id }) => id);

beforeEach(() => {
  sync = jest.fn(() => reply({}));
});

const openSettings = (settings, replies = {}) =>
  openApp({
    url: '/settings',
    writes: [overdraft('mine')],
    settings,
    replies: { '/sync': sync, '/auth/login': tokens, ...replies },
  });

async function signIn() {
  await tap('Sign in');
  await enter('E-mail', ' Deniz@Example.test');
  await tap('Send code');
  await enter('Six-digit code', '123 456');
}

describe('signing in', () => {
  test("joins a guest's records to the account, but not the guest's deletions", async () => {
    sync.mockReturnValueOnce(reply({ changes: [remote('theirs')] }));
    await openSettings({});
    await act(() => commit([overdraft('theirs')]));
    await act(() => commit([remove('Overdraft', 'theirs')]));
    await pass(61_000);
    expect(sync).not.toHaveBeenCalled();

    await signIn();
    await see('Up to date');
    await see(email);
    expect(sentIds()).toEqual(['mine']);
    expect(await heldIds()).toEqual(['mine', 'theirs']);
  });

  test('puts a bad address, a server without mail and a wrong code under the field', async () => {
    const login = jest.fn(unauthorised);
    login.mockImplementationOnce(refusal(503, 'sign_in_not_set_up')).mockResolvedValueOnce({});
    await openSettings({}, { '/auth/login': login });
    await tap('Sign in');
    await tap('Send code');
    await see('Enter an address like name@example.com');
    await enter('E-mail', email);
    await tap('Send code');
    await see(/Sign-in is not set up/);
    await tap('Send code');
    await enter('Six-digit code', '111111');
    await see(/That code is wrong/);

    await enter('Six-digit code', '1111112');
    await pass(0);
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('2');
  });

  test.each([
    ['Add to my account', ['mine']],
    ['Remove from this phone', []],
  ])("holds back another account's records until %s", async (choice, kept) => {
    await openSettings({ sync: { userId: 'other', email: 'other@example.test', cursor: '9' } });
    await signIn();
    await see('other@example.test');
    await pass(61_000);
    expect(sync).not.toHaveBeenCalled();

    await tap(choice);
    if (kept.length === 0) await tap('Delete');
    await see('Up to date');
    expect([sentIds(), await heldIds()]).toEqual([kept, kept]);
  });
});

describe('sync', () => {
  test('runs after an edit, on reconnect, on return, and each minute in the foreground', async () => {
    await openSettings(SIGNED_IN);
    await see('Up to date');
    async function roundsAfter(event, ms = 1000) {
      sync.mockClear();
      await act(async () => event());
      await pass(10);
      await pass(ms);
      return sync.mock.calls.length;
    }

    expect(await roundsAfter(() => commit([overdraft('new')]))).toBe(1);
    expect(sentIds()).toEqual(['new']);
    expect(await roundsAfter(() => onlineManager.setOnline(false))).toBe(0);
    await see('Offline');
    expect(await roundsAfter(() => onlineManager.setOnline(true))).toBe(1);
    expect(await roundsAfter(() => focusManager.setFocused(false), 120_000)).toBe(0);
    expect(await roundsAfter(() => focusManager.setFocused(true))).toBe(1);
    expect(await roundsAfter(() => {}, 60_000)).toBe(1);
  });

  test.each([
    [
      'The server refused 1 record',
      () => reply({ refused: [{ index: 0, code: 'quota_exceeded' }] }),
    ],
    ['The server refused to sync', refusal(400, 'invalid_request')],
  ])('shows "%s" and keeps the queue for a retry', async (banner, refuse) => {
    sync.mockImplementation(refuse);
    await openSettings(SIGNED_IN);
    await pass(2000);
    await see(banner);
    await see(/1 change waiting/);

    sync.mockReset().mockReturnValue(reply({}));
    await tap('Retry');
    await see('Up to date');
    expect(sentIds()).toEqual(['mine']);
    expect(screen.queryByText(banner)).toBeNull();
  });

  test('sends everything again to a server that was restored', async () => {
    await openSettings(SIGNED_IN);
    await see('Up to date');
    sync.mockReturnValueOnce(reply({ reset: true }));
    await tap('Sync now');
    await waitFor(() => expect(sentIds()).toEqual(['mine', 'mine']));
  });

  test('keeps a holding that another device deleted without knowing of a purchase here', async () => {
    await openSettings(SIGNED_IN);
    await act(() => commit(GOLD));
    await waitFor(() => expect(sentIds()).toContain('purchase'));
    await see('Up to date');
    const deletion = { entity: 'Holding', id: 'gold', deleted: true, data: {} };
    const changes = [{ ...deletion, updatedAt: '2027-01-08T10:00:00.000Z' }];
    sync.mockClear().mockReturnValueOnce(reply({ changes }));
    await tap('Sync now');
    await waitFor(() => expect(sent()).toMatchObject([{ id: 'gold', deleted: false }]));

    sync.mockClear();
    await act(() => commit(GOLD.map(({ entity, id }) => remove(entity, id))));
    await waitFor(() => expect(sentIds()).toEqual(['purchase', 'gold']));
  });

  test('refreshes once after a 401 and keeps the new tokens', async () => {
    const renewed = { ...tokens, accessToken: 'access 2', refreshToken: 'refresh 2' };
    sync.mockImplementationOnce(unauthorised);
    await openSettings(SIGNED_IN, { '/auth/refresh': renewed });
    await see('Up to date');
    expect(sync.mock.lastCall[0].headers.Authorization).toBe('Bearer access 2');
    expect((await loadDevice()).settings.session).toEqual({ ...renewed, email });
  });

  test.each([
    ['is refused', unauthorised, 'Sync is off'],
    ['does not help', tokens, 'Sync is off'],
    ['cannot reach the server', undefined, 'Could not sync'],
  ])('keeps the records when the refresh %s', async (_, refresh, state) => {
    sync.mockImplementation(unauthorised);
    await openSettings(SIGNED_IN, { '/auth/refresh': refresh });
    await see(state);
    expect(await heldIds()).toEqual(['mine']);
  });
});

describe('leaving', () => {
  test('signing out works with no server, keeps records and ignores a late reply', async () => {
    let answer;
    sync.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await openSettings(SIGNED_IN);
    await tap('Sign out');
    await see(/1 change has not reached your account/);
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await see('Sync is off');
    answer(reply({ changes: [remote('late')] }));
    await pass(1000);
    expect(await heldIds()).toEqual(['mine']);
  });

  test('a guest deletes all data', async () => {
    await openSettings({});
    await tap(/Delete all data/);
    await tap('Delete everything');
    await see('All data deleted');
    expect(await heldIds()).toEqual([]);
  });

  test('deleting from this phone only sends no deletion', async () => {
    await openSettings(SIGNED_IN);
    await see('Up to date');
    await tap(/Delete all data/);
    await tap(/From this phone only/);
    await tap('Delete from this phone');
    await see('Your records on every device');
    expect([await heldIds(), sent().filter(({ deleted }) => deleted)]).toEqual([[], []]);
  });

  test('deleting everywhere includes what this phone had not seen yet', async () => {
    await openSettings(SIGNED_IN);
    await see('Up to date');
    sync.mockClear().mockReturnValueOnce(reply({ changes: [remote('unseen')] }));
    await tap(/Delete all data/);
    await act(() => tap(/^From everywhere/));
    await tap('Delete everywhere');
    await waitFor(() => expect(sentIds()).toEqual(['mine', 'unseen']));
    expect(sent().map(({ deleted, data }) => [deleted, data])).toEqual(Array(2).fill([true, {}]));
  });

  test('an account that could not be deleted stays signed in', async () => {
    await openSettings(SIGNED_IN);
    await tap(/Removes every copy/);
    await see('Delete your account?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Delete account' }).at(-1));
    await see(/could not be reached/);
    await see('Signed in');
  });
});
