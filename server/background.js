/** Work that no answer waits for. Its failure is only logged, and shutdown lets it finish. */
export function createBackground(log) {
  const running = new Set();

  return {
    run(name, work) {
      const task = work()
        .catch((err) => log.error({ err }, `${name} failed`))
        .finally(() => running.delete(task));
      running.add(task);
      return task;
    },

    async settled() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
