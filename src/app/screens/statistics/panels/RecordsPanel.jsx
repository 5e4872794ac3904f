import {Card, Section} from 'app/components';
import {BreakdownSection} from '../parts/Breakdown';
import {GridHeadings, GridRow, useGridColumnCount} from '../parts/FactionGrid';

const PREVIEW_GRID_ROW_COUNT = 4;
const DIMENSIONS = ['list', 'battleplan', 'opponent', 'event'];

function FactionGridSection({statistics: {factionGrid}, onOpenGames, onOpenFactionGrid}) {
    const columns = factionGrid.columns.slice(0, useGridColumnCount());
    const rows = factionGrid.rows.slice(0, PREVIEW_GRID_ROW_COUNT);
    const isTruncated = columns.length < factionGrid.columns.length || rows.length < factionGrid.rows.length;

    return (
        <Section
            title="Faction matchups"
            actionLabel={isTruncated ? 'Show all' : undefined}
            onAction={onOpenFactionGrid}>
            <Card>
                <GridHeadings columns={columns} />
                {rows.map((row) => (
                    <GridRow key={row.key} row={row} columns={columns} onOpenGames={onOpenGames} />
                ))}
            </Card>
        </Section>
    );
}

/**
 * The faction grid, and the breakdowns by list, battleplan, opponent and event.
 *
 * @param {import('./DetailPanels').PanelProps} props
 */
export function RecordsPanel(props) {
    return (
        <>
            <FactionGridSection {...props} />
            {DIMENSIONS.map((dimension) => (
                <BreakdownSection key={dimension} dimension={dimension} {...props} />
            ))}
        </>
    );
}
