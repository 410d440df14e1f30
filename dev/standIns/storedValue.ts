/** A JSON value that only the preview writes. */
export interface StoredValue<Value> {
  read(): Value;
  write(value: Value): void;
}

export function createStoredValue<Value>(storage: Storage, key: string, initialValue: Value): StoredValue<Value> {
  return {
    read() {
      const text = storage.getItem(key);
      return text === null ? initialValue : JSON.parse(text);
    },
    write: (value) => storage.setItem(key, JSON.stringify(value)),
  };
}
