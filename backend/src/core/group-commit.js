/**
 * Returns `enqueueTransaction(operation)`. Operations enqueued in one event loop iteration share a
 * transaction, and so one fsync. Each runs in its own savepoint: one that throws is rolled back
 * alone. A returned promise settles only after the commit is durable.
 */
export function createGroupCommit(database) {
  let queue = [];

  function runOperation({ operation, resolve, reject }) {
    try {
      const result = database.transaction(operation);
      return () => resolve(result);
    } catch (error) {
      // SQLite rolls back the outer transaction on errors such as SQLITE_FULL.
      if (!database.connection.inTransaction) throw error;
      return () => reject(error);
    }
  }

  function commitQueue() {
    const entries = queue;
    queue = [];
    try {
      const callbacks = database.transaction(() => entries.map(runOperation));
      for (const settlePromise of callbacks) settlePromise();
    } catch (error) {
      for (const { reject } of entries) reject(error);
    }
  }

  return function enqueueTransaction(operation) {
    return new Promise((resolve, reject) => {
      if (queue.length === 0) setImmediate(commitQueue);
      queue.push({ operation, resolve, reject });
    });
  };
}
