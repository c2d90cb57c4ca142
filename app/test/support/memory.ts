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
  const where = (fits) => [...entries.values()].filter(({ table }) => fits(table));
  const reader = {
    get: async (table, key) => entries.get(`${table}\n${key}`)?.value,
    getAll: async (name) => where((table) => table === name),
    getAllUnder: async (prefix) => where((table) => table.startsWith(prefix)),
  };
  return {
    entries,
    read: (work) => work(reader),
    async write(work) {
      const writes = await work(reader);
      for (const write of writes) {
        if (write.value === null) entries.delete(`${write.table}\n${write.key}`);
        else entries.set(`${write.table}\n${write.key}`, write);
      }
      return writes;
    },
    onWrittenElsewhere: () => undefined,
    isPersistent: async () => true,
  };
}
