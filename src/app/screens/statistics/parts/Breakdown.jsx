import MapIcon from 'lucide-react-native/icons/map';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import {memo} from 'react';
import {Card, Section} from 'app/components';
import {TallyRow} from 'app/components/statistics/TallyRow';
import {UNSPECIFIED_KEY} from 'core/statistics';
import {HintCard} from './Notes';

/** @typedef {import('core/statistics/breakdowns').BreakdownRow} BreakdownRow */
/** @typedef {import('../useCountedGames').OpenGames} OpenGames */

/** How each dimension is presented. `hint` replaces the rows while no game has a value. */
export const BREAKDOWN_APPEARANCES = {
    myFaction: {title: 'Playing as', hasEmblem: true, selectionPrefix: 'As '},
    opponentFaction: {title: 'Playing against', hasEmblem: true, selectionPrefix: 'vs '},
    list: {
        title: 'Lists',
        hasEmblem: true,
        hint: {icon: ScrollText, text: 'Choose one of your lists when you start a game to see how it does.'},
    },
    battleplan: {
        title: 'Battleplans',
        hint: {icon: MapIcon, text: 'Name the battleplan when you start a game to see which ones suit you.'},
    },
    opponent: {
        title: 'Opponents',
        hint: {icon: UserRound, text: 'Name your opponent when you start a game to keep a head-to-head record.'},
    },
    event: {
        title: 'Events',
        hint: {icon: Trophy, text: 'Name the event when you start a game to see your record at each one.'},
    },
};

/** The most rows that a `BreakdownSection` shows. */
export const PREVIEW_ROW_COUNT = 4;

/**
 * One row of a breakdown, which opens its games.
 *
 * @type {React.FC<{dimension: keyof typeof BREAKDOWN_APPEARANCES, row: BreakdownRow, onOpenGames: OpenGames}>}
 */
export const BreakdownItem = memo(function BreakdownItemContent({dimension, row, onOpenGames}) {
    const {hasEmblem, selectionPrefix = ''} = BREAKDOWN_APPEARANCES[dimension];

    return (
        <TallyRow
            name={row.name}
            tally={row}
            factionId={hasEmblem ? row.factionId : undefined}
            onPress={() => onOpenGames(selectionPrefix + row.name, row.gameIds)}
        />
    );
});

/**
 * The first rows of a breakdown, with an action that opens the rest.
 *
 * @param {object} props
 * @param {keyof typeof BREAKDOWN_APPEARANCES} props.dimension
 * @param {import('core/statistics/statistics').Statistics} props.statistics
 * @param {OpenGames} props.onOpenGames
 * @param {(dimension: string) => void} props.onOpenBreakdown
 */
export function BreakdownSection({dimension, statistics, onOpenGames, onOpenBreakdown}) {
    const {title, hint} = BREAKDOWN_APPEARANCES[dimension];
    const rows = statistics.breakdowns[dimension];
    const headerProps =
        rows.length > PREVIEW_ROW_COUNT
            ? {actionLabel: `Show all ${rows.length}`, onAction: () => onOpenBreakdown(dimension)}
            : {caption: dimension === 'myFaction' && 'Win–draw–loss'};

    return (
        <Section title={title} {...headerProps}>
            {rows[0].key === UNSPECIFIED_KEY ? (
                <HintCard {...hint} />
            ) : (
                <Card>
                    {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
                        <BreakdownItem key={row.key} dimension={dimension} row={row} onOpenGames={onOpenGames} />
                    ))}
                </Card>
            )}
        </Section>
    );
}
