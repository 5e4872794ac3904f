/**
 * Anything but a unit of which a list saves the name and points.
 *
 * @typedef {import('./resolveOptions.js').ResolvedOption
 *     | import('./resolveOptions.js').ResolvedCard
 *     | import('./resolveUnits.js').ResolvedRegimentOfRenown} ResolvedChoice
 */

/**
 * Returns a list's options, enhancements, Regiments of Renown and cards.
 *
 * @param {import('./resolveList.js').ResolvedList} resolvedList
 * @returns {ResolvedChoice[]}
 */
export function listChoices({options, units, regimentsOfRenown, battleTacticCards}) {
    const enhancements = units.flatMap((unit) => unit.enhancements);
    return [...options, ...enhancements, ...regimentsOfRenown, ...battleTacticCards];
}

/**
 * Tests whether the loaded rules lack a choice.
 *
 * @param {ResolvedChoice} choice
 * @returns {boolean}
 */
export function isChoiceRemoved({option, regiment, card}) {
    return !(option ?? regiment ?? card);
}

/**
 * Finds what a list saved of a choice. One that was resolved by its name has a different id from the saved one.
 *
 * @param {import('../ports/apiSchema').ArmyList} list
 * @param {ResolvedChoice} choice
 * @returns {import('../ports/apiSchema').SavedOption | undefined}
 */
export function findSavedOption({savedOptions}, {id, kind, name}) {
    return (
        savedOptions.find((saved) => saved.id === id) ??
        savedOptions.find((saved) => saved.kind === kind && saved.name === name)
    );
}
