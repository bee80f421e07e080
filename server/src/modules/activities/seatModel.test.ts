import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { insertActivity, insertMember } from '../../testing/factories';
import { createTestServer } from '../../testing/testServer';

const MEMBER_COUNT = 8;
const INITIAL_CAPACITY = 2;

// The model names each member by index. Only `waitlist` is ordered; the other lists stay sorted.
const INITIAL_STATE = {
  status: 'open',
  capacity: INITIAL_CAPACITY,
  seats: [],
  waitlist: [],
  deactivated: [],
  promotionNotices: [],
};

function countFreeSeats({ capacity, seats }) {
  return (capacity ?? Infinity) - seats.length;
}

function takeSeat(state, member) {
  const canTakeSeat = state.status === 'open' && countFreeSeats(state) > 0;
  if (!canTakeSeat || state.seats.includes(member)) return state;
  return { ...state, seats: [...state.seats, member].sort() };
}

function joinWaitlist(state, member) {
  const hasJoined = [...state.seats, ...state.waitlist].includes(member);
  if (state.status !== 'open' || hasJoined) return state;
  if (countFreeSeats(state) > 0) return takeSeat(state, member);
  return { ...state, waitlist: [...state.waitlist, member] };
}

function removeMember(state, listName, member) {
  return { ...state, [listName]: state[listName].filter(other => other !== member) };
}

function promoteWaitlist(state) {
  if (state.status !== 'open') return state;
  const promoted = state.waitlist.slice(0, countFreeSeats(state));
  return {
    ...state,
    seats: [...state.seats, ...promoted].sort(),
    waitlist: state.waitlist.slice(promoted.length),
    promotionNotices: [...state.promotionNotices, ...promoted].sort(),
  };
}

const memberArbitrary = fc.nat(MEMBER_COUNT - 1);

const operationByName = {
  register: {
    weight: 12,
    argument: { member: memberArbitrary },
    applyToModel: (state, { member }) => takeSeat(state, member),
    sendRequest: ({ members, path }, { member }) =>
      members[member].api.post(`${path}/registrations`),
  },
  withdraw: {
    weight: 20,
    argument: { member: memberArbitrary },
    applyToModel: (state, { member }) => removeMember(state, 'seats', member),
    sendRequest: ({ members, path }, { member }) =>
      members[member].api.delete(`${path}/registrations/me`),
  },
  joinWaitlist: {
    weight: 30,
    argument: { member: memberArbitrary },
    applyToModel: (state, { member }) => joinWaitlist(state, member),
    sendRequest: ({ members, path }, { member }) => members[member].api.post(`${path}/waitlist`),
  },
  leaveWaitlist: {
    weight: 5,
    argument: { member: memberArbitrary },
    applyToModel: (state, { member }) => removeMember(state, 'waitlist', member),
    sendRequest: ({ members, path }, { member }) =>
      members[member].api.delete(`${path}/waitlist/me`),
  },
  deactivate: {
    weight: 4,
    argument: { member: memberArbitrary },
    applyToModel: (state, { member }) => ({
      ...removeMember(removeMember(state, 'seats', member), 'waitlist', member),
      deactivated: [...state.deactivated, member].sort(),
    }),
    sendRequest: ({ admin, members }, { member }) =>
      admin.api.patch(`/members/${members[member].id}`, { active: false }),
  },
  setCapacity: {
    weight: 6,
    argument: { capacity: fc.constantFrom(1, 2, 3, 4, null) },
    applyToModel: (state, { capacity }) => {
      const resized = { ...state, capacity };
      return state.status === 'cancelled' || countFreeSeats(resized) < 0 ? state : resized;
    },
    sendRequest: ({ admin, path }, { capacity }) => admin.api.patch(path, { capacity }),
  },
  setStatus: {
    weight: 1,
    argument: { status: fc.constantFrom('closed', 'cancelled') },
    applyToModel: (state, { status }) =>
      state.status === 'cancelled' ? state : { ...state, status },
    sendRequest: ({ admin, path }, { status }) => admin.api.patch(`${path}/status`, { status }),
  },
};

const commandArbitrary = fc.oneof(
  ...Object.entries(operationByName).map(([name, { weight, argument }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), ...argument }),
  })),
);
const batchArbitrary = fc.array(commandArbitrary, { minLength: 1, maxLength: 4 });
const scenarioArbitrary = fc.array(batchArbitrary, { maxLength: 40, size: 'max' });

function applyCommand(state, command) {
  if (state.deactivated.includes(command.member)) return state;
  return promoteWaitlist(operationByName[command.name].applyToModel(state, command));
}

/** The model's state after each possible order of `commands`. */
function listSerialOutcomes(state, commands) {
  if (commands.length === 0) return [state];
  return commands.flatMap((command, index) =>
    listSerialOutcomes(applyCommand(state, command), commands.toSpliced(index, 1)),
  );
}

async function createFixture(campus) {
  const admin = await insertMember(campus, { role: 'admin' });
  const { id } = await insertActivity(campus, { capacity: INITIAL_CAPACITY });
  const members = await Promise.all(
    Array.from({ length: MEMBER_COUNT }, () => insertMember(campus)),
  );
  return { campus, admin, members, path: `/activities/${id}` };
}

async function readStoredState({ campus, admin, members, path }) {
  const memberIds = members.map(member => member.id);
  async function selectIndexes(sql) {
    const rows = await campus.database.queryRows(sql, [memberIds]);
    return rows.map(row => memberIds.indexOf(row.member_id));
  }

  const { status, capacity, registrationCount } = (await admin.api.get(path)).body;
  const seats = await selectIndexes(
    'SELECT member_id FROM activity_registrations WHERE member_id = ANY ($1)',
  );
  const waitlist = await selectIndexes(
    `SELECT member_id FROM activity_waitlist_entries WHERE member_id = ANY ($1)
     ORDER BY sequence_number`,
  );
  const deactivated = await selectIndexes(
    'SELECT id AS member_id FROM members WHERE id = ANY ($1) AND NOT active',
  );
  const promotionNotices = await selectIndexes(
    `SELECT member_id FROM notifications
     WHERE member_id = ANY ($1) AND content ->> 'type' = 'waitlist_promoted'`,
  );
  return {
    status,
    capacity,
    registrationCount,
    seats: seats.sort(),
    waitlist,
    deactivated: deactivated.sort(),
    promotionNotices: promotionNotices.sort(),
  };
}

it('matches a serial run of the model after every batch of concurrent operations', async () => {
  const { campus } = await createTestServer();

  const property = fc.asyncProperty(scenarioArbitrary, async batches => {
    const fixture = await createFixture(campus);
    let state = INITIAL_STATE;
    for (const commands of batches) {
      const responses = await Promise.all(
        commands.map(command => operationByName[command.name].sendRequest(fixture, command)),
      );

      const { registrationCount, ...storedState } = await readStoredState(fixture);
      expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
      expect(listSerialOutcomes(state, commands)).toContainEqual(storedState);
      expect(registrationCount).toBe(storedState.seats.length);
      state = storedState;
    }
  });

  await fc.assert(property, { seed: 20270309, numRuns: 20, unbiased: true });
});
