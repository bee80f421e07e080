import { MINUTE_MS } from '@sivitas/contract';
import type { Pool, PoolClient, QueryConfig, QueryResult, QueryResultRow } from 'pg';
import { createUnavailableError, isConnectionFailure, translateDatabaseError } from './errors';

const EXTENDED_TIMEOUT_MS = 15 * MINUTE_MS;

type CommitCallback = () => Promise<void>;

interface OpenTransaction {
  client: PoolClient;
  commitCallbacks: CommitCallback[];
  /** Replaces the pool's `query_timeout`. */
  queryTimeoutMs?: number;
}

const statementNameByText = new Map<string, string>();

function getStatementName(text: string): string {
  const name = statementNameByText.get(text) ?? `statement_${statementNameByText.size}`;
  statementNameByText.set(text, name);
  return name;
}

/** Destroys a connection that cannot roll back, which also ends its transaction. */
async function rollBackAndRelease(client: PoolClient, error: unknown): Promise<void> {
  if (isConnectionFailure(error)) {
    client.release(true);
    return;
  }
  await client.query('ROLLBACK').then(
    () => client.release(),
    () => client.release(true),
  );
}

/**
 * Runs SQL on the pool or inside one transaction. Each distinct `text` becomes a named prepared
 * statement, so `text` must never contain a value.
 */
export class Database {
  constructor(
    readonly pool: Pool,
    private readonly transaction?: OpenTransaction,
  ) {}

  async queryRows<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]> {
    return (await this.sendQuery<Row>({ name: getStatementName(text), text, values })).rows;
  }

  async queryFirstRow<Row extends QueryResultRow>(
    text: string,
    values?: unknown[],
  ): Promise<Row | undefined> {
    return (await this.queryRows<Row>(text, values))[0];
  }

  /** For a statement that always returns a row, such as an aggregate or INSERT ... RETURNING. */
  async queryOneRow<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row> {
    const row = await this.queryFirstRow<Row>(text, values);
    if (!row) throw new Error(`expected one row from: ${text}`);
    return row;
  }

  /** Plans the statement for these `values`. For searches, whose best plan depends on the text. */
  async queryUnprepared<Row extends QueryResultRow>(
    text: string,
    values?: unknown[],
  ): Promise<Row[]> {
    return (await this.sendQuery<Row>({ text, values })).rows;
  }

  /** For a list with an optional search. Only a request with `searchText` is planned anew. */
  querySearchResults<Row extends QueryResultRow>(
    searchText: string | undefined,
    text: string,
    values: unknown[],
  ): Promise<Row[]> {
    return searchText ? this.queryUnprepared(text, values) : this.queryRows(text, values);
  }

  /** Returns the number of affected rows. */
  async execute(text: string, values?: unknown[]): Promise<number> {
    return (await this.sendQuery({ name: getStatementName(text), text, values })).rowCount ?? 0;
  }

  /** Commits when `work` resolves and rolls back when it rejects. A nested call joins the outer. */
  async runInTransaction<Result>(work: (database: Database) => Promise<Result>): Promise<Result> {
    if (this.transaction) return work(this);

    const client = await this.pool.connect().catch((error: unknown) => {
      throw createUnavailableError(error);
    });
    const commitCallbacks: CommitCallback[] = [];
    const database = new Database(this.pool, { client, commitCallbacks });
    let result: Result;
    try {
      await database.queryUnprepared('BEGIN');
      result = await work(database);
      await database.queryUnprepared('COMMIT');
    } catch (error) {
      await rollBackAndRelease(client, error);
      throw error;
    }
    client.release();
    for (const callback of commitCallbacks) await callback();
    return result;
  }

  /** Defers a side effect until the current transaction has committed. It must not reject. */
  runAfterCommit(callback: CommitCallback): void {
    if (!this.transaction) throw new Error('runAfterCommit requires an open transaction');
    this.transaction.commitCallbacks.push(callback);
  }

  /** Lets the rest of the current transaction run long statements, and pause between them. */
  async extendTimeouts(): Promise<void> {
    if (!this.transaction) throw new Error('extendTimeouts requires an open transaction');
    await this.execute(
      `SELECT set_config('statement_timeout', $1, true),
         set_config('idle_in_transaction_session_timeout', $1, true)`,
      [EXTENDED_TIMEOUT_MS],
    );
    this.transaction.queryTimeoutMs = EXTENDED_TIMEOUT_MS;
  }

  private async sendQuery<Row extends QueryResultRow>(
    query: QueryConfig,
  ): Promise<QueryResult<Row>> {
    const timeoutMs = this.transaction?.queryTimeoutMs;
    const config = timeoutMs ? { ...query, query_timeout: timeoutMs } : query;
    try {
      return await (this.transaction?.client ?? this.pool).query<Row>(config);
    } catch (error) {
      throw translateDatabaseError(error);
    }
  }
}
