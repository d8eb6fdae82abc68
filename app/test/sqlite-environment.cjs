const { testEnvironment } = require('jest-expo/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/** Provides the global `sqlite3`. sqlite-wasm is an ES module, which Jest's sandbox cannot load. */
module.exports = class SqliteEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { default: initSqlite } = await import('@sqlite.org/sqlite-wasm');
    this.global.sqlite3 = await initSqlite();
  }
};
