import { selectQueriesWithinLimit } from './queryPersister';

function createQuery(queryHash, dataUpdatedAt, retention) {
  return { queryHash, meta: { retention }, state: { dataUpdatedAt, data: 'x'.repeat(1000) } };
}

it('keeps essential queries, then the newest, within maxLength', () => {
  const queries = [
    createQuery('older', 2),
    createQuery('newer', 3),
    createQuery('grades', 1, 'essential'),
  ];

  const selected = selectQueriesWithinLimit(queries, 2500);

  expect(selected.map(query => query.queryHash)).toEqual(['grades', 'newer']);
});
