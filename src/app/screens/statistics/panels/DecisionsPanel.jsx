import Dices from 'lucide-react-native/icons/dices';
import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import sumBy from 'lodash/sumBy.js';
import {Card, Section} from 'app/components';
import {TallyRow} from 'app/components/statistics/TallyRow';
import {UNSPECIFIED_KEY} from 'core/statistics';
import {Footnote, HintCard} from '../parts/Notes';
import {TACTIC_CARD_FOOTNOTE, TacticCardFigures} from '../parts/TacticCardFigures';

const PREVIEW_CARD_COUNT = 2;
const DECISION_SECTIONS = [
    {
        decision: 'turnOrder',
        title: 'First turn',
        hint: {icon: Flag, text: 'Record who goes first in round 1 to compare your results.'},
    },
    {
        decision: 'initiative',
        title: 'The initiative',
        hint: {icon: Dices, text: 'In season play, see how you do after seizing the initiative or declining it.'},
    },
    {
        decision: 'drops',
        title: 'Drops',
        hint: {icon: Layers, text: 'Record both sides’ drops to see whether having fewer pays off.'},
    },
];

function DecisionSection({decision, title, hint, statistics: {decisions, total}, onOpenGames}) {
    const rows = decisions[decision].filter(({key}) => key !== UNSPECIFIED_KEY);
    const gameCount = sumBy(rows, 'gameCount');

    if (rows.length === 0) {
        return (
            <Section title={title}>
                <HintCard {...hint} />
            </Section>
        );
    }
    return (
        <Section title={title} caption={gameCount < total.gameCount && `${gameCount} of ${total.gameCount} games`}>
            <Card>
                {rows.map((row) => (
                    <TallyRow
                        key={row.key}
                        name={row.name}
                        tally={row}
                        onPress={() => onOpenGames(row.name, row.gameIds)}
                    />
                ))}
            </Card>
        </Section>
    );
}

function TacticCardsSection({statistics: {cards}, onOpenGames, onOpenTacticCards}) {
    if (cards.length === 0) {
        return (
            <Section title="Tactic cards">
                <HintCard
                    icon={ListChecks}
                    text="Take tactic cards to a season game to see when you complete each stage."
                />
            </Section>
        );
    }
    return (
        <Section
            title="Tactic cards"
            actionLabel={cards.length > PREVIEW_CARD_COUNT ? `Show all ${cards.length}` : undefined}
            onAction={onOpenTacticCards}>
            {cards.slice(0, PREVIEW_CARD_COUNT).map((card) => (
                <TacticCardFigures key={card.key} card={card} onOpenGames={onOpenGames} />
            ))}
            <Footnote>{TACTIC_CARD_FOOTNOTE}</Footnote>
        </Section>
    );
}

/**
 * Results by first turn, initiative and drops, and the stages of the tactic cards.
 *
 * @param {import('./DetailPanels').PanelProps} props
 */
export function DecisionsPanel(props) {
    return (
        <>
            {DECISION_SECTIONS.map((section) => (
                <DecisionSection key={section.decision} {...section} {...props} />
            ))}
            <TacticCardsSection {...props} />
        </>
    );
}
