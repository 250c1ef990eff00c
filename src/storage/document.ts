import type { Store } from 'tinybase/store';
import type { GenericSchema } from 'valibot';

import { createCollection } from './collection';
import { createSubscribe, type Subscribe } from './subscription';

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

  function update(changes: Partial<Value>): void {
    const newValues = new Map(Object.entries(changes));
    const changedFields = fields.filter(({ key }) => newValues.get(key) !== undefined);
    for (const { key, collection } of changedFields) collection.set(key, newValues.get(key));
  }

  const subscribe = createSubscribe(store, name);
  let value = readValue();
  subscribe(() => {
    value = readValue();
  });

  return { get: () => value, update, subscribe };
}
