import { openStore } from './store';

const VERSION_1 = String.raw`"_persist":"{\"version\":1,\"rehydrated\":true}"`;

async function loadStoredSlice(sliceName, storedText) {
  const { store } = await openStore({
    getString: key => (key === `persist:${sliceName}` ? storedText : undefined),
    set: () => undefined,
    remove: () => undefined,
  });
  return store.getState()[sliceName];
}

// These texts are on members' phones. When a format changes, add a migration and leave them as is.
it.each([
  [
    'session',
    String.raw`{"current":"{\"token\":\"t\",\"member\":{\"id\":\"m\"},\"institution\":{\"id\":\"i\"}}",${VERSION_1}}`,
    { current: { token: 't', member: { id: 'm' }, institution: { id: 'i' } } },
  ],
  [
    'preferences',
    String.raw`{"language":"\"id\"","theme":"\"dark\"","shownCourseIds":"[\"c\"]",${VERSION_1}}`,
    { language: 'id', theme: 'dark', shownCourseIds: ['c'] },
  ],
  [
    'drafts',
    String.raw`{"textsByMemberId":"{\"m\":{\"key\":\"85,5\"}}",${VERSION_1}}`,
    { textsByMemberId: { m: { key: '85,5' } } },
  ],
])('loads version 1 of %s', async (sliceName, storedText, expectedState) => {
  expect(await loadStoredSlice(sliceName, storedText)).toMatchObject(expectedState);
});
