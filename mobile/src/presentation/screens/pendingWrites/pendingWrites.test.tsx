import {
  addPost,
  insertSectionThread,
  listPostBodies,
  startThread,
} from '@sivitas/server/testing/discussionFactories';
import { insertMember } from '@sivitas/server/testing/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { FakeDevice } from '@testing/fakeDevice';
import { fillField, pressButton } from '@testing/interactions';
import {
  createTestCampus,
  openLink,
  renderApp,
  restartApp,
  setOnline,
  testStack,
  waitUntilStored,
} from '@testing/renderApp';
import { completeSignIn } from '@testing/signIn';

const QUESTION = 'Kenapa perlu dipecah?';
const REPLY = 'Sekarang sudah jelas.';

function getThreadLink({ scope, scopeId, id }) {
  return `discussions/${scope}/${scopeId}/${id}`;
}

async function openThreadAsStudent() {
  const fixture = await insertSectionThread(await createTestCampus());
  await addPost(fixture.lecturer, fixture.thread.id, QUESTION);
  const device = await renderApp({ member: fixture.student, link: getThreadLink(fixture.thread) });
  await screen.findByText(QUESTION);
  return {
    ...fixture,
    device,
    listSavedBodies: () => listPostBodies(fixture.lecturer, fixture.thread.id),
  };
}

async function sendReply(body = REPLY) {
  await fillField('Write a reply', body);
  await pressButton('Send');
}

async function queueReplyOffline() {
  const fixture = await openThreadAsStudent();
  await setOnline(fixture.device, false);
  await sendReply();
  await screen.findByText('pending');
  return fixture;
}

async function queueRefusedReply() {
  const fixture = await queueReplyOffline();
  await fixture.lecturer.api.patch(`/threads/${fixture.thread.id}`, { locked: true });
  await setOnline(fixture.device, true);
  await screen.findByText('not sent');
  await openLink(fixture.device, 'unsent');
  await screen.findByTestId('screen-PendingWrites');
  return fixture;
}

async function queueReplyAndExpireSession() {
  const fixture = await queueReplyOffline();
  await fixture.student.api.delete('/auth/session');
  await setOnline(fixture.device, true);
  await screen.findByLabelText('Institution domain');
  return fixture;
}

function waitUntilSynced() {
  return waitFor(() => expect(screen.queryAllByText('pending')).toHaveLength(0));
}

it('acceptance check 8: an offline post shows "pending", then syncs with no duplicate', async () => {
  const { device, listSavedBodies } = await openThreadAsStudent();
  await setOnline(device, false);
  await sendReply();
  await waitFor(() => expect(screen.getByText('pending')).toBeOnTheScreen());

  await setOnline(device, true);

  await waitUntilSynced();
  expect(screen.getAllByText(REPLY)).toHaveLength(1);
  expect(await listSavedBodies()).toEqual([QUESTION, REPLY]);
});

it('syncs a thread that was started offline, then its posts in order', async () => {
  const { student, section, scope } = await insertSectionThread(await createTestCampus());
  const device = await renderApp({ member: student, link: `courses/${section.id}?tab=discussion` });
  await pressButton('New thread');
  await setOnline(device, false);
  await fillField('Title', 'Soal nomor 3');
  await fillField('Message', QUESTION);
  await pressButton('Start thread');
  await sendReply();

  await setOnline(device, true);

  await waitUntilSynced();
  const [thread] = (await student.api.get(`/threads?${new URLSearchParams(scope)}`)).body.items;
  expect(await listPostBodies(student, thread.id)).toEqual([QUESTION, REPLY]);
});

it('queues an offline reply in a listed thread that was never opened', async () => {
  const { student, section, thread } = await insertSectionThread(await createTestCampus());
  const device = await renderApp({ member: student, link: `courses/${section.id}?tab=discussion` });
  await screen.findByText(thread.title);
  await setOnline(device, false);
  await pressButton(/Beda 3NF/);

  await sendReply();

  await waitFor(() => expect(screen.getByText('pending')).toBeOnTheScreen());
});

it('leaves one post when the response is lost and the app restarts', async () => {
  const { student, device, listSavedBodies } = await openThreadAsStudent();
  await testStack.injectFault(student, {
    action: 'loseResponse',
    requestPattern: '^POST /threads',
  });
  await sendReply();
  await waitFor(async () => expect(await listSavedBodies()).toContain(REPLY));
  await setOnline(device, false);
  await testStack.clearFaults(student);
  await restartApp(device, { link: 'unsent' });
  await screen.findByText(REPLY);

  await setOnline(device, true);

  await screen.findByText('Everything is sent');
  expect(await listSavedBodies()).toEqual([QUESTION, REPLY]);
});

it('keeps the reason and text of a post whose thread was locked, and syncs the next', async () => {
  const { lecturer, scope, thread, device } = await openThreadAsStudent();
  const lockedThread = await startThread(lecturer, scope, 'Kuis');
  await openLink(device, getThreadLink(lockedThread));
  await screen.findByText('No posts yet');
  await setOnline(device, false);
  await sendReply('Boleh susulan?');
  await openLink(device, getThreadLink(thread));
  await screen.findByText(QUESTION);
  await sendReply();
  await pressButton('Back');
  await lecturer.api.patch(`/threads/${lockedThread.id}`, { locked: true });

  await setOnline(device, true);

  await waitFor(() => expect(screen.getByText('This thread is locked.')).toBeOnTheScreen());
  expect(screen.getByText('Boleh susulan?')).toBeOnTheScreen();
  await waitFor(async () => expect(await listPostBodies(lecturer, thread.id)).toContain(REPLY));
});

it('sends a refused post on Retry once the thread is unlocked', async () => {
  const { lecturer, thread, listSavedBodies } = await queueRefusedReply();
  await lecturer.api.patch(`/threads/${thread.id}`, { locked: false });

  await pressButton('Retry');

  await screen.findByText('Everything is sent');
  expect(await listSavedBodies()).toEqual([QUESTION, REPLY]);
});

it('removes a refused post on Discard', async () => {
  await queueRefusedReply();

  await pressButton('Discard');
  await pressButton('Discard change');

  await waitFor(() => expect(screen.getByText('Everything is sent')).toBeOnTheScreen());
});

it("keeps the queue through a 401 and sends it after the same member's next sign-in", async () => {
  const { campus, student, device, listSavedBodies } = await queueReplyAndExpireSession();

  await completeSignIn(device, campus, student.email);

  await waitFor(async () => expect(await listSavedBodies()).toEqual([QUESTION, REPLY]));
});

it("neither shows nor sends the first member's post when a second member signs in", async () => {
  const { campus, lecturer, thread, device, listSavedBodies } = await queueReplyAndExpireSession();
  await completeSignIn(device, campus, lecturer.email);
  await screen.findByTestId('screen-Home');
  await openLink(device, getThreadLink(thread));

  // The queue sends in order, so the first member's post would arrive before this one.
  await sendReply('Ada pertanyaan lain?');

  await waitUntilSynced();
  expect(await listSavedBodies()).toEqual([QUESTION, 'Ada pertanyaan lain?']);
  expect(screen.queryByText(REPLY)).toBeNull();
});

it('keeps a typed reply through a restart', async () => {
  const { thread, device } = await openThreadAsStudent();
  await fillField('Write a reply', REPLY);
  await waitUntilStored(device, REPLY);

  await restartApp(device, { link: getThreadLink(thread) });

  await waitFor(() => expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue(REPLY));
});

// Phones hold this format. A change to the queue must migrate it, not edit it.
const VERSION_1_QUEUE = [
  String.raw`{"writes":"[`,
  String.raw`{\"id\":\"00000000-0000-4000-8000-000000000001\",\"kind\":\"createThread\",\"payload\":{\"scope\":\"section\",\"scopeId\":\"00000000-0000-4000-8000-00000000000b\",\"title\":\"Jadwal kuis\"},\"contextLabel\":\"Basis Data B\",\"parentId\":null,\"memberId\":\"00000000-0000-4000-8000-00000000000a\",\"createdAt\":\"2027-03-09T02:41:00.000Z\",\"refusalCode\":\"forbidden\"},`,
  String.raw`{\"id\":\"00000000-0000-4000-8000-000000000002\",\"kind\":\"createPost\",\"payload\":{\"scope\":\"section\",\"scopeId\":\"00000000-0000-4000-8000-00000000000b\",\"threadId\":\"00000000-0000-4000-8000-000000000001\",\"body\":\"Kuis jadi hari Kamis?\"},\"contextLabel\":\"Jadwal kuis\",\"parentId\":\"00000000-0000-4000-8000-000000000001\",\"memberId\":\"00000000-0000-4000-8000-00000000000a\",\"createdAt\":\"2027-03-09T02:41:00.000Z\",\"refusalCode\":null},`,
  String.raw`{\"id\":\"00000000-0000-4000-8000-000000000003\",\"kind\":\"openAttendanceSession\",\"payload\":{\"sectionId\":\"00000000-0000-4000-8000-00000000000b\",\"date\":\"2027-03-09\"},\"contextLabel\":\"Basis Data B\",\"parentId\":null,\"memberId\":\"00000000-0000-4000-8000-00000000000a\",\"createdAt\":\"2027-03-09T02:41:00.000Z\",\"refusalCode\":null},`,
  String.raw`{\"id\":\"00000000-0000-4000-8000-000000000004\",\"kind\":\"markAttendance\",\"payload\":{\"sectionId\":\"00000000-0000-4000-8000-00000000000b\",\"sessionId\":\"00000000-0000-4000-8000-000000000003\",\"marks\":[{\"idempotencyKey\":\"00000000-0000-4000-8000-000000000006\",\"studentId\":\"00000000-0000-4000-8000-00000000000c\",\"studentName\":\"Ayu Lestari\",\"status\":\"late\"}]},\"contextLabel\":\"Basis Data B\",\"parentId\":\"00000000-0000-4000-8000-000000000003\",\"memberId\":\"00000000-0000-4000-8000-00000000000a\",\"createdAt\":\"2027-03-09T02:41:00.000Z\",\"refusalCode\":null},`,
  String.raw`{\"id\":\"00000000-0000-4000-8000-000000000005\",\"kind\":\"checkIn\",\"payload\":{\"activityId\":\"00000000-0000-4000-8000-00000000000d\",\"memberId\":\"00000000-0000-4000-8000-00000000000e\",\"memberName\":\"Sutarno\",\"checkedIn\":true},\"contextLabel\":\"Seminar Nasional AI\",\"parentId\":null,\"memberId\":\"00000000-0000-4000-8000-00000000000a\",\"createdAt\":\"2027-03-09T02:41:00.000Z\",\"refusalCode\":null}`,
  String.raw`]","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
].join('');

it('loads all five kinds of write from a stored version 1 queue', async () => {
  const campus = await createTestCampus();
  const member = await insertMember(campus, { id: '00000000-0000-4000-8000-00000000000a' });
  const device = new FakeDevice();
  device.storage.set('persist:pendingWrites', VERSION_1_QUEUE);
  device.setOnline(false);

  await renderApp({ member, device, link: 'unsent' });

  const expectedTexts = [
    '1 not sent · 4 pending',
    'Your account does not have access to this.',
    'Jadwal kuis',
    'Kuis jadi hari Kamis?',
    '9 Mar 2027',
    'Ayu Lestari: Late',
    'Sutarno: checked in',
  ];
  for (const text of expectedTexts)
    await waitFor(() => expect(screen.getByText(text)).toBeOnTheScreen());
});
