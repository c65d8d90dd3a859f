import Database from 'libsql';

/** The store's SQL port on a real SQLite file. */
export function nodeSql(path) {
  const database = new Database(path);
  const statements = new Map();
  const prepared = (text) => {
    if (!statements.has(text)) statements.set(text, database.prepare(text));
    return statements.get(text);
  };
  return {
    exec: async (text) => void database.exec(text),
    run: async (text, values) => void prepared(text).run(values),
    all: async (text, values = []) => prepared(text).all(values),
    close: async () => void database.close(),
  };
}
