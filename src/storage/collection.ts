import type { Store } from 'tinybase/store';
import * as v from 'valibot';

// tinybase drops NaN and text that starts with U+FFFD. JSON text in one cell is kept exactly.
const JSON_CELL = 'json';

/** Receives an invalid value before a valid one replaces it, so that nothing is ever discarded. */
const INVALID_VALUES_TABLE = 'invalid-values';

/** Set in a store that replaced a damaged entry. It is stored, so a killed rebuild is repeated. */
export const INCOMPLETE_FLAG = 'isIncomplete';

/** Validated values by id, in one tinybase table. An invalid stored value reads as absent. */
export interface Collection<Value> {
  get(id: string): Value | undefined;
  getValues(): Value[];
  /** Includes the ids of invalid values. */
  getIds(): string[];
  isInvalid(id: string): boolean;
  /** Throws if `value` does not match the schema. */
  set(id: string, value: Value): void;
  delete(id: string): void;
  /** True from the replacement of a damaged entry until `markComplete`. */
  isIncomplete: () => boolean;
  markComplete: () => void;
}

/** Validates `value` as it will be read back: JSON turns Infinity into null, for example. */
export function serializeValue<Value>(
  schema: v.GenericSchema<unknown, Value>,
  value: Value,
): string {
  const json = JSON.stringify(value);
  v.assert(schema, JSON.parse(json));
  return json;
}

export function createCollection<Value>(
  store: Store,
  tableId: string,
  schema: v.GenericSchema<unknown, Value>,
): Collection<Value> {
  const cellSchema = v.pipe(v.string(), v.parseJson(), schema);
  // Keeps the identity of unchanged values stable, for React.
  const parsedCells = new Map<string, { cell: unknown; value: Value | undefined }>();

  function getValue(id: string): Value | undefined {
    const cell = store.getCell(tableId, id, JSON_CELL);
    const parsed = parsedCells.get(id);
    if (parsed?.cell === cell) return parsed?.value;
    const result = v.safeParse(cellSchema, cell);
    const value = result.success ? result.output : undefined;
    parsedCells.set(id, { cell, value });
    return value;
  }

  function isInvalid(id: string): boolean {
    return store.hasRow(tableId, id) && getValue(id) === undefined;
  }

  function setValue(id: string, value: Value): void {
    const json = serializeValue(schema, value);
    if (isInvalid(id)) {
      store.addRow(INVALID_VALUES_TABLE, { ...store.getRow(tableId, id), tableId, id });
    }
    store.setRow(tableId, id, { [JSON_CELL]: json });
  }

  return {
    get: getValue,
    getValues: () =>
      store
        .getRowIds(tableId)
        .map(getValue)
        .filter((value) => value !== undefined),
    getIds: () => store.getRowIds(tableId),
    isInvalid,
    set: setValue,
    delete: (id) => void store.delRow(tableId, id),
    isIncomplete: () => store.hasValue(INCOMPLETE_FLAG),
    markComplete: () => void store.delValue(INCOMPLETE_FLAG),
  };
}
