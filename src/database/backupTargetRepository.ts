import {
  createTargetState,
  targetStateSchema,
  type TargetKind,
  type TargetState,
} from "@/domain/cloud/targetState";
import type { SqlExecutor } from "@/platform/sqlite/types";

import { getFirst } from "./queries";

/** Returns a disabled target when `kind` has no row. */
export async function readTargetState(sql: SqlExecutor, kind: TargetKind): Promise<TargetState> {
  const row = await getFirst<{ value: string }>(
    sql,
    "SELECT value FROM backup_targets WHERE kind = ?",
    [kind],
  );
  return row ? targetStateSchema.parse(JSON.parse(row.value)) : createTargetState(kind);
}

export async function writeTargetState(sql: SqlExecutor, state: TargetState): Promise<void> {
  await sql.run("INSERT OR REPLACE INTO backup_targets (kind, value) VALUES (?, ?)", [
    state.kind,
    JSON.stringify(targetStateSchema.parse(state)),
  ]);
}
