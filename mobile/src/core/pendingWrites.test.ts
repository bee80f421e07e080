import { calculateRetryDelayMs, findSendableWrite } from './pendingWrites';

function createWrite(id, overrides = {}) {
  return { id, parentId: null, refusalCode: null, ...overrides };
}

it('selects the oldest write', () => {
  expect(findSendableWrite([createWrite('first'), createWrite('second')]).id).toBe('first');
});

it('skips a refused write and the writes that depend on it', () => {
  const writes = [
    createWrite('thread', { refusalCode: 'forbidden' }),
    createWrite('post', { parentId: 'thread' }),
    createWrite('mark', { parentId: 'synced-session' }),
  ];

  expect(findSendableWrite(writes).id).toBe('mark');
});

it('doubles the retry delay up to 30 seconds', () => {
  expect([0, 1, 2, 10].map(calculateRetryDelayMs)).toEqual([2000, 4000, 8000, 30_000]);
});
