// Real SQLite (WebAssembly) behind the few expo-sqlite calls the app makes.
const initSqlJs = require('sql.js/dist/sql-wasm.js');

const opened = initSqlJs().then(({ Database }) => new Database(exports.fileOnDisk));

exports.sqliteUnderTest = opened;

exports.openDatabaseAsync = async () => {
  const database = await opened;
  return {
    execAsync: async (sql) => void database.exec(sql),
    prepareAsync: async (sql) => {
      const statement = database.prepare(sql);
      return {
        executeForRawResultAsync: async (params) => {
          statement.bind(params);
          const rows = [];
          while (statement.step()) rows.push(statement.get());
          return { getAllAsync: async () => rows, getFirstAsync: async () => rows[0] ?? null };
        },
        finalizeAsync: async () => void statement.free(),
      };
    },
  };
};
