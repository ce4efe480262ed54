import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildToken, USER_ID } from '@tests/builders';
import { createMemoryTokenStore } from '@tests/services';
import * as fc from 'fast-check';
import { z } from 'zod';

import { restoreSessionStore } from '@/features/auth/session-store';

import { buildStorageKey, loadLocalStore } from './local-store';

function defineList(scope) {
  return { name: 'list', scope, schema: z.array(z.string()), defaultValue: [] };
}

async function readAfterRestart(definition, userId?: string) {
  return (await loadLocalStore()).open(definition, userId).get();
}

async function signIn() {
  const localStore = await loadLocalStore();
  const sessionStore = await restoreSessionStore(createMemoryTokenStore(), localStore);
  await sessionStore.signIn(buildToken());
  return { localStore, sessionStore };
}

test('any valid value survives a restart', async () => {
  const property = fc.asyncProperty(fc.array(fc.string({ unit: 'grapheme' })), async (list) => {
    await (await loadLocalStore()).open(defineList('device')).set(list);

    expect(await readAfterRestart(defineList('device'))).toEqual(list);
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test.each(['{"truncated', '[1]', 'null'])('the invalid stored JSON %s gives the default', async (json) => {
  await AsyncStorage.setItem(buildStorageKey(defineList('device')), json);

  expect(await readAfterRestart(defineList('device'))).toEqual([]);
});

test('an update sees the previous one before it is on disk', async () => {
  const list = (await loadLocalStore()).open(defineList('device'));

  await Promise.all([list.set((items) => [...items, 'a']), list.set((items) => [...items, 'b'])]);

  expect(await readAfterRestart(defineList('device'))).toEqual(['a', 'b']);
});

test("an account cannot read another account's value", async () => {
  await (await loadLocalStore()).open(defineList('account'), 'user-1').set(['a']);

  expect(await readAfterRestart(defineList('account'), 'user-2')).toEqual([]);
});

test.each([
  ['signOut', 'device', ['a']],
  ['signOut', 'untilSignOut', []],
  ['signOut', 'account', []],
  ['expire', 'untilSignOut', ['a']],
  ['expire', 'account', ['a']],
])('after %s, a value with scope %s is %j', async (methodName, scope, expectedList) => {
  const { localStore, sessionStore } = await signIn();
  await localStore.open(defineList(scope), USER_ID).set(['a']);

  await sessionStore[methodName]();

  expect(await readAfterRestart(defineList(scope), USER_ID)).toEqual(expectedList);
});

test("signing out keeps another account's value", async () => {
  const { localStore, sessionStore } = await signIn();
  await localStore.open(defineList('account'), 'user-2').set(['a']);

  await sessionStore.signOut();

  expect(await readAfterRestart(defineList('account'), 'user-2')).toEqual(['a']);
});
