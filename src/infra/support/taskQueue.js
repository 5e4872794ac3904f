import noop from 'lodash/noop.js';

/**
 * Creates a function that runs tasks one at a time, in call order. A failed task does not stop later ones.
 *
 * @returns {<Result>(task: () => Promise<Result>) => Promise<Result>}
 */
export function createTaskQueue() {
    let lastTask = Promise.resolve();

    return function enqueueTask(task) {
        const result = lastTask.then(task);
        lastTask = result.then(noop, noop);
        return result;
    };
}
