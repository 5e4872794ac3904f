/** @typedef {import('../ports/apiSchema').CollectionStage} CollectionStage */

/** @type {CollectionStage[]} In the order that a model passes through them. */
export const STAGES = ['sprue', 'assembled', 'primed', 'painted', 'based', 'battleReady'];

/**
 * Returns the stage that follows `stage`.
 *
 * @param {CollectionStage} stage
 * @returns {CollectionStage | null} Null after the last stage.
 */
export function getNextStage(stage) {
    return STAGES[STAGES.indexOf(stage) + 1] ?? null;
}
