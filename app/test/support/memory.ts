export function memorySecrets() {
  const values = new Map();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
  };
}

/** Storage that needs no timers or disk, for tests that are about something else. */
export function memoryStorage() {
  const entries = new Map();
  const reader = {
    get: async (table, key) => entries.get(`${table}/${key}`)?.value ?? undefined,
    getAll: async (table) =>
      [...entries.values()].filter((entry) => entry.value !== null && (table ?? entry.table) === entry.table),
  };
  return {
    read: (work) => work(reader),
    async write(work) {
      const writes = await work(reader);
      for (const write of writes) entries.set(`${write.table}/${write.key}`, write);
      return writes;
    },
    onWrittenElsewhere: () => undefined,
    protect: () => undefined,
  };
}
