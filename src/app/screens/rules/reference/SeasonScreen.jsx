import {useState} from 'react';
import {describeObjectiveCount} from 'core/games';
import {getCurrentSeason} from 'core/rules';
import {joinDetails} from 'core/text';
import {Card, CardItem, ChipRow, FilterChip, Screen, ScreenContent, ScreenHeader, Section} from 'app/components';
import {useRulesManifest} from 'app/hooks';
import {BattleplanSheet, TacticCardSheet} from './ReferenceSheets';

/**
 * Each season's battle tactics and battleplans.
 *
 * @param {{onBack: () => void}} props
 */
export function SeasonScreen({onBack}) {
    const {seasons} = useRulesManifest();
    const [seasonId, setSeasonId] = useState(null);
    const [openCard, setOpenCard] = useState(null);
    const [openBattleplan, setOpenBattleplan] = useState(null);
    const season = seasons.find(({id}) => id === seasonId) ?? getCurrentSeason(seasons);

    return (
        <Screen>
            <ScreenHeader title="Plans and tactics" onBack={onBack} />
            <ScreenContent hasBottomInset>
                <ChipRow isScrollable>
                    {seasons.map(({id}) => (
                        <FilterChip key={id} label={id} isSelected={id === season.id} onPress={() => setSeasonId(id)} />
                    ))}
                </ChipRow>
                <Section title="Battle tactics" caption={`${season.tacticRules.pointsPerTactic} VP each`}>
                    <Card>
                        {season.battleTacticCards.map((card) => (
                            <CardItem
                                key={card.id}
                                title={card.name}
                                detail={joinDetails(card.tactics.map((tactic) => tactic.name))}
                                hasChevron
                                onPress={() => setOpenCard(card)}
                            />
                        ))}
                        {season.tacticRules.namedTactics.map((name) => (
                            <CardItem key={name} title={name} />
                        ))}
                    </Card>
                </Section>
                <Section title="Battleplans">
                    <Card>
                        {season.battleplans.map((battleplan) => (
                            <CardItem
                                key={battleplan.id}
                                title={battleplan.name}
                                valueText={describeObjectiveCount(battleplan, season)}
                                hasChevron
                                onPress={() => setOpenBattleplan(battleplan)}
                            />
                        ))}
                    </Card>
                </Section>
            </ScreenContent>
            {openCard && <TacticCardSheet card={openCard} season={season} onClose={() => setOpenCard(null)} />}
            {openBattleplan && (
                <BattleplanSheet battleplan={openBattleplan} season={season} onClose={() => setOpenBattleplan(null)} />
            )}
        </Screen>
    );
}
