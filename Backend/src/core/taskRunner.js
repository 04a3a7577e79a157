import { tryTaskLock } from '../repositories/system.js';
import { openDatabase } from './database.js';
import { importFolder } from './modules.js';

/**
 * Runs each file of tasks/, `{everyMs, run(context)}`, at the start and then on its interval.
 * A lock in the database keeps a task to one server process at a time.
 */
export async function createTaskRunner(context) {
  const { settings, log } = context;
  const tasks = new Map(await importFolder(new URL('../tasks/', import.meta.url)));
  // Locks wait on connections of their own, so that they cannot starve the work that they guard.
  const locks = openDatabase(settings.databaseUrl, 2, log);
  const latestRuns = new Map();
  const timers = new Map();
  let isStopped = false;

  const runLocked = (name) =>
    locks.transaction(async (tx) => {
      if (await tryTaskLock(tx, name)) await tasks.get(name).run(context);
    });

  /** Runs a task now, or after its run in progress. A failure is logged and left to the next. */
  function run(name) {
    const latest = Promise.resolve(latestRuns.get(name))
      .then(() => isStopped || runLocked(name))
      .catch((err) => log.error({ err, task: name }, 'task failed'));
    latestRuns.set(name, latest);
    return latest;
  }

  async function repeat(name) {
    await run(name);
    if (!isStopped) timers.set(name, setTimeout(repeat, tasks.get(name).everyMs, name));
  }

  return {
    run,
    start: () => tasks.forEach((_task, name) => repeat(name)),
    async stop() {
      isStopped = true;
      timers.forEach((timer) => clearTimeout(timer));
      await Promise.all(latestRuns.values());
      await locks.close();
    },
  };
}
