/**
 * `emblemPath` fills a 48 x 56 view box, and `rightHalfPath` is its shaded half. A `panelEdge` point is a fraction of
 * the panel's width, and a fraction of the edge's depth above the bottom.
 */
const SHAPES_BY_ALLIANCE = {
    Order: {
        emblemPath: 'M24 2C30 5 37 6 44 6V28C44 41 35 49 24 54C13 49 4 41 4 28V6C11 6 18 5 24 2Z',
        rightHalfPath: 'M24 2C30 5 37 6 44 6V28C44 41 35 49 24 54Z',
        panelEdge: [
            [0, 1],
            [0.5, 0],
            [1, 1],
        ],
    },
    Chaos: {
        emblemPath: 'M3 2L15 8L24 2L33 8L45 2L42 20L45 37L24 55L3 37L6 20Z',
        rightHalfPath: 'M24 2L33 8L45 2L42 20L45 37L24 55Z',
        panelEdge: [
            [0, 0.15],
            [0.25, 1],
            [0.5, 0],
            [0.75, 1],
            [1, 0.15],
        ],
    },
    Death: {
        emblemPath: 'M24 1C36 6 43 14 43 25V55L24 47L5 55V25C5 14 12 6 24 1Z',
        rightHalfPath: 'M24 1C36 6 43 14 43 25V55L24 47Z',
        panelEdge: [
            [0, 0],
            [0.5, 1],
            [1, 0],
        ],
    },
    Destruction: {
        emblemPath: 'M9 4H39L45 11L43 41L37 53L30 46L24 55L18 46L11 53L5 41L3 11Z',
        rightHalfPath: 'M24 4H39L45 11L43 41L37 53L30 46L24 55Z',
        panelEdge: [
            [0, 1],
            [0.1667, 0],
            [0.3333, 1],
            [0.5, 0],
            [0.6667, 1],
            [0.8333, 0],
            [1, 1],
        ],
    },
};

export const GRAND_ALLIANCES = Object.keys(SHAPES_BY_ALLIANCE);

/**
 * Returns the outlines of a grand alliance, or Order's for an unknown one.
 *
 * @param {string} grandAlliance
 * @returns {{emblemPath: string, rightHalfPath: string, panelEdge: [number, number][]}}
 */
export function getAllianceShapes(grandAlliance) {
    return SHAPES_BY_ALLIANCE[grandAlliance] ?? SHAPES_BY_ALLIANCE.Order;
}

/**
 * Returns the name of a grand alliance's colour.
 *
 * @param {string} grandAlliance
 * @returns {import('app/theme').ColorName}
 */
export function getAllianceColor(grandAlliance) {
    return GRAND_ALLIANCES.includes(grandAlliance) ? `alliance${grandAlliance}` : 'accent';
}

/**
 * Groups factions by grand alliance, in the order Order, Chaos, Death, Destruction.
 *
 * @template {{grandAlliance: string}} Faction
 * @param {Faction[]} factions
 * @returns {{grandAlliance: string, factions: Faction[]}[]} Without empty groups.
 */
export function groupByAlliance(factions) {
    return [...new Set([...GRAND_ALLIANCES, ...factions.map((faction) => faction.grandAlliance)])]
        .map((grandAlliance) => ({
            grandAlliance,
            factions: factions.filter((faction) => faction.grandAlliance === grandAlliance),
        }))
        .filter((group) => group.factions.length > 0);
}
