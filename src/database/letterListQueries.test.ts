import type { SqlExecutor, SqlValue } from "@/platform/sqlite/types";

import {
  listLetterChain,
  listLettersByCreation,
  listLettersByUnlockTime,
  listReadLetterIdsAround,
  listUpcomingLetters,
} from "./letterListQueries";
import { launchWithLetters } from "../../test/support/storedLetters";

/** Returns the query plan of every statement that `runQuery` executes, one step per line. */
async function getQueryPlan(runQuery: (sql: SqlExecutor) => Promise<unknown>): Promise<string> {
  const { database } = await launchWithLetters([{ state: "read" }]);
  const steps: { detail: string }[] = [];
  await database.read((sql) =>
    runQuery({
      ...sql,
      async getAll<Row>(statement: string, parameters?: SqlValue[]) {
        steps.push(
          ...(await sql.getAll<{ detail: string }>(`EXPLAIN QUERY PLAN ${statement}`, parameters)),
        );
        return sql.getAll<Row>(statement, parameters);
      },
    }),
  );
  return steps.map((step) => step.detail).join("\n");
}

test.each([
  [{ kind: null, state: null }, "letters_by_creation ((created_at,id)<(?,?))"],
  [{ kind: "mood", state: null }, "letters_by_kind (kind=? AND (created_at,id)<(?,?))"],
  [{ kind: null, state: "read" }, "letters_by_state (state=? AND (created_at,id)<(?,?))"],
  [
    { kind: "mood", state: "read" },
    "letters_by_kind_and_state (kind=? AND state=? AND (created_at,id)<(?,?))",
  ],
] as const)("seeks a page with filter %j in an index, without sorting", async (filter, search) => {
  const cursor = { createdAt: "2027-01-01T00:00:00.000Z", id: "a" };

  const plan = await getQueryPlan((sql) => listLettersByCreation(sql, filter, cursor, 30));

  expect(plan).toBe(`SEARCH letters USING INDEX ${search}`);
});

test("seeks a review page in an index, without sorting", async () => {
  const cursor = { unlockedAt: "2027-01-01T00:00:00.000Z", id: "a" };

  const plan = await getQueryPlan((sql) => listLettersByUnlockTime(sql, "read", cursor, 30));

  expect(plan).toBe(
    "SEARCH letters USING INDEX letters_by_unlock_time (state=? AND (unlocked_at,id)<(?,?))",
  );
});

test("seeks the upcoming letters in an index, without sorting", async () => {
  const plan = await getQueryPlan((sql) => listUpcomingLetters(sql, 3));

  expect(plan).toBe(
    "SEARCH letters USING INDEX letters_by_unlock_date (state=? AND unlock_date>?)",
  );
});

test("follows a chain without scanning the letters", async () => {
  const plan = await getQueryPlan((sql) => listLetterChain(sql, "a", 20));

  expect(plan).not.toMatch(/SCAN letters|AUTOMATIC/);
});

test("samples read letters without scanning or sorting them", async () => {
  const plan = await getQueryPlan((sql) => listReadLetterIdsAround(sql, 0.5, 200));

  expect(plan).not.toMatch(/SCAN letters|TEMP B-TREE/);
});

test("includes every read letter in the sample of some pivot", async () => {
  const ids = ["a", "b", "c", "d", "e"];
  const { database } = await launchWithLetters(ids.map((id) => ({ id, state: "read" })));

  const samples = await Promise.all(
    [0.1, 0.3, 0.5, 0.7, 0.9].map((pivotFraction) =>
      database.read((sql) => listReadLetterIdsAround(sql, pivotFraction, 1)),
    ),
  );

  expect(samples).toEqual([["a"], ["a", "b"], ["b", "c"], ["c", "d"], ["d", "e"]]);
});
