/** An in-memory version of the device's `files` service. */
export function createMemoryFiles() {
  const textsByName = new Map();
  return {
    readText: async (name) => textsByName.get(name) ?? null,
    writeText: async (name, text) => textsByName.set(name, text),
    deleteFile: async (name) => textsByName.delete(name),
    listFiles: async () => [...textsByName.keys()]
  };
}
