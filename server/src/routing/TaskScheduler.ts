import {setImmediate} from 'node:timers/promises';

import {RoutingError} from './RoutingError';

/** A computation that yields after each few milliseconds of work. */
export type Task<Result> = Generator<void, Result, void>;

export const MAX_LONG_TASK_COUNT = 16;

/** Runs tasks that each need sole use of a workspace, which is too large to allocate for each. */
export class TaskScheduler<Workspace> {
  private readonly workspace: Workspace;
  private longTaskWorkspace: Workspace | undefined;
  private longTaskCount = 0;
  private lastLongTask: Promise<unknown> = Promise.resolve();

  constructor(private readonly createWorkspace: () => Workspace) {
    this.workspace = createWorkspace();
  }

  runBlocking<Result>(
    startTask: (workspace: Workspace) => Task<Result>,
  ): Result {
    const task = startTask(this.workspace);
    let step = task.next();
    while (!step.done) {
      step = task.next();
    }
    return step.value;
  }

  /**
   * A task that needs more than one slice starts again in a second workspace,
   * after the long tasks before it, and frees the event loop between slices.
   */
  async runInSlices<Result>(
    startTask: (workspace: Workspace) => Task<Result>,
  ): Promise<Result> {
    const step = startTask(this.workspace).next();
    if (step.done) {
      return step.value;
    }
    if (this.longTaskCount >= MAX_LONG_TASK_COUNT) {
      throw new RoutingError('overloaded');
    }
    this.longTaskCount++;
    const result = this.lastLongTask
      .then(() => this.runLongTask(startTask))
      .finally(() => this.longTaskCount--);
    this.lastLongTask = Promise.allSettled([result]);
    return result;
  }

  private async runLongTask<Result>(
    startTask: (workspace: Workspace) => Task<Result>,
  ): Promise<Result> {
    this.longTaskWorkspace ??= this.createWorkspace();
    const task = startTask(this.longTaskWorkspace);
    let step: IteratorResult<void, Result>;
    do {
      await setImmediate();
      step = task.next();
    } while (!step.done);
    return step.value;
  }
}
