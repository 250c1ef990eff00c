import type { Store } from 'tinybase/store';
import type { GenericSchema } from 'valibot';

import { createEmitter } from '../core/events/emitter';
import { createCollection, serializeValue } from './collection';
import type { Subscribe } from './subscription';

export interface DocumentDefinition<Value> {
  /** Part of the stored format: never rename it. */
  name: string;
  /** A valibot object schema. */
  schema: GenericSchema<unknown, Value> & { entries: Record<string, GenericSchema> };
  defaults: NoInfer<Value>;
}

export interface StoredDocument<Value> {
  /** Returns the same object until the document changes. */
  get: () => Value;
  /** Throws, and changes nothing, if a field does not match the schema. */
  update: (changes: Partial<Value>) => void;
  subscribe: Subscribe;
}

/** Declares a small object in the launch store. A missing or invalid field reads as its default. */
export function defineDocument<Value extends object>(
  definition: DocumentDefinition<Value>,
): DocumentDefinition<Value> {
  return definition;
}

export function createDocument<Value extends object>(
  store: Store,
  { name, schema, defaults }: DocumentDefinition<Value>,
): StoredDocument<Value> {
  const fields = Object.entries(schema.entries).map(([key, fieldSchema]) => ({
    key,
    collection: createCollection(store, name, fieldSchema),
  }));

  function readValue(): Value {
    const storedEntries = fields
      .map(({ key, collection }) => [key, collection.get(key)])
      .filter(([, fieldValue]) => fieldValue !== undefined);
    return { ...defaults, ...Object.fromEntries(storedEntries) };
  }

  const { subscribe, emit } = createEmitter<Value>();
  let value = readValue();

  function updateFields(changes: Partial<Value>): void {
    if (serializeValue(schema, { ...value, ...changes }) === JSON.stringify(value)) return;
    const newValues = new Map(Object.entries(changes));
    for (const { key, collection } of fields) {
      if (newValues.has(key)) collection.set(key, newValues.get(key));
    }
    value = readValue();
    emit(value);
  }

  return { get: () => value, update: updateFields, subscribe };
}
