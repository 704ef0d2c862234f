import { MAX_IDLE_STATEMENT_COUNT, StatementCache } from "./statement-cache";

let statements, cache;

/** Returns its parameters as its only row, or rejects with a parameter that is an error. */
async function prepareAsync(sql) {
  const statement = {
    sql,
    isFinalized: false,
    async executeForRawResultAsync(parameters) {
      if (parameters[0] instanceof Error) throw parameters[0];
      statement.row = parameters;
      return { getAllAsync: async () => [statement.row] };
    },
    finalizeAsync: async () => (statement.isFinalized = true),
  };
  statements.push(statement);
  return statement;
}

beforeEach(() => {
  statements = [];
  cache = new StatementCache({ prepareAsync });
});

test("a repeated statement is prepared once", async () => {
  await cache.runStatement("select ?", [1]);
  expect(await cache.runStatement("select ?", [2])).toEqual([[2]]);
  expect(statements).toHaveLength(1);
});

test("concurrent runs of one statement get their own rows", async () => {
  await cache.runStatement("select ?", [0]);
  const results = await Promise.all([1, 2].map((value) => cache.runStatement("select ?", [value])));
  expect(results).toEqual([[[1]], [[2]]]);
});

test("a failed statement is finalized and not reused", async () => {
  await expect(cache.runStatement("select ?", [new Error("full")])).rejects.toThrow("full");
  await cache.runStatement("select ?", [1]);
  expect(statements.map(({ isFinalized }) => isFinalized)).toEqual([true, false]);
});

test("a full cache finalizes the least recently used statement", async () => {
  for (let index = 0; index < MAX_IDLE_STATEMENT_COUNT; index++)
    await cache.runStatement(`select ${index}`, []);
  await cache.runStatement("select 0", []);
  await cache.runStatement("select 'new'", []);
  expect(statements.filter(({ isFinalized }) => isFinalized)).toMatchObject([{ sql: "select 1" }]);
});
