import {memo, useCallback, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Grid from 'lucide-react-native/icons/grid-3x3';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import {DEFAULT_SETUP, replaceAttacker, startComparison, swapUnits} from 'core/damage';
import {
    Card,
    CardItem,
    DeferredContent,
    IconButton,
    Screen,
    ScreenContent,
    ScreenHeader,
    showToast,
    TabHeader,
} from 'app/components';
import {SPACING} from 'app/theme';
import {ATTACKER_LETTERS} from './attackerLabels';
import {AttackerSection} from './inputs/AttackerSection';
import {ModifierSection} from './inputs/ModifierSection';
import {TargetSection} from './inputs/TargetSection';
import {ComparisonSection} from './results/ComparisonSection';
import {ResultBar} from './results/ResultBar';
import {ResultCard} from './results/ResultCard';
import {SaveTable} from './results/SaveTable';
import {useCalculator} from './useCalculator';

/** The scroll offset at which the result card's figures have left the screen. */
const FIGURES_HEIGHT = 80;

function CalculatorHeader({setup, canSwap, onChange, onBack, onOpenMatchups}) {
    function resetSetup() {
        onChange(DEFAULT_SETUP);
        showToast('Calculator reset', {actionLabel: 'Undo', onAction: () => onChange(setup)});
    }

    const actions = (
        <>
            {canSwap && (
                <IconButton
                    icon={ArrowUpDown}
                    accessibilityLabel="Swap attacker and target"
                    onPress={() => onChange(swapUnits(setup))}
                />
            )}
            {onOpenMatchups && <IconButton icon={Grid} accessibilityLabel="Open matchups" onPress={onOpenMatchups} />}
            <IconButton icon={RotateCcw} accessibilityLabel="Reset calculator" onPress={resetSetup} />
        </>
    );
    return onBack ? (
        <ScreenHeader title="Calculator" onBack={onBack} actions={actions} />
    ) : (
        <TabHeader title="Calculator" actions={actions} />
    );
}

const ToolsCard = memo(function ToolsCardContent({onCompare, onOpenMatchups}) {
    const tools = [
        {icon: Scale, title: 'Compare two attackers', detail: 'Another unit, or other bonuses', onPress: onCompare},
        {icon: Grid, title: 'Matchups', detail: 'One list against another, unit by unit', onPress: onOpenMatchups},
    ].filter(({onPress}) => onPress);

    return (
        tools.length > 0 && (
            <Card style={styles.tools}>
                {tools.map((tool) => (
                    <CardItem key={tool.title} iconColor="accent" hasChevron {...tool} />
                ))}
            </Card>
        )
    );
});

/**
 * The damage calculator: a tab, or with `onBack` a screen pushed above another.
 *
 * @param {object} props
 * @param {import('core/damage/setup').CalculatorSetup} props.setup
 * @param {React.Dispatch<React.SetStateAction<import('core/damage/setup').CalculatorSetup>>} props.onChange
 * @param {() => void} [props.onBack]
 * @param {() => void} [props.onOpenMatchups]
 */
export const CalculatorScreen = memo(function CalculatorScreenContent({setup, onChange, onBack, onOpenMatchups}) {
    const {attackers, target, results} = useCalculator(setup);
    const [areFiguresHidden, setAreFiguresHidden] = useState(false);
    const scrollRef = useRef(null);
    const attackerSetup = setup.attackers[setup.attackerIndex];
    const attacker = attackers[setup.attackerIndex];
    const analysis = results.analyses[results.attackerIndex];
    const isComparing = setup.attackers.length > 1;

    const changeAttacker = useCallback(
        (nextAttacker) => onChange((latest) => replaceAttacker(latest, nextAttacker)),
        [onChange],
    );
    const changeTarget = useCallback(
        (nextTarget) => onChange((latest) => ({...latest, target: nextTarget})),
        [onChange],
    );

    const compareAttackers = useCallback(() => {
        onChange(startComparison);
        scrollRef.current.scrollTo({y: 0, animated: false});
    }, [onChange]);

    return (
        <Screen>
            <CalculatorHeader
                setup={setup}
                canSwap={Boolean(attacker.unit && target.unit)}
                onChange={onChange}
                onBack={onBack}
                onOpenMatchups={onOpenMatchups}
            />
            <View style={styles.body}>
                <ScreenContent
                    ref={scrollRef}
                    hasBottomInset={Boolean(onBack)}
                    scrollEventThrottle={16}
                    onScroll={({nativeEvent}) => setAreFiguresHidden(nativeEvent.contentOffset.y > FIGURES_HEIGHT)}>
                    <ResultCard analysis={analysis} isLoading={results.isLoading} targetName={target.unit?.name} />
                    {isComparing && (
                        <ComparisonSection
                            setup={setup}
                            attackers={attackers}
                            analyses={results.analyses}
                            onChange={onChange}
                        />
                    )}
                    <AttackerSection
                        title={isComparing ? `Attacker ${ATTACKER_LETTERS[setup.attackerIndex]}` : 'Attacker'}
                        setup={attackerSetup}
                        attacker={attacker}
                        targetSide={target.side}
                        onChange={changeAttacker}
                    />
                    <TargetSection
                        setup={setup.target}
                        target={target}
                        attackerWarscroll={attacker.unit?.warscroll}
                        onChange={changeTarget}
                    />
                    <ModifierSection
                        setup={setup}
                        attackingSide={attacker.side}
                        odds={analysis.odds}
                        onChange={onChange}
                    />
                    <DeferredContent>
                        <SaveTable analyses={results.analyses} targetSave={target.side?.profile.save} />
                    </DeferredContent>
                    <ToolsCard onCompare={isComparing ? undefined : compareAttackers} onOpenMatchups={onOpenMatchups} />
                </ScreenContent>
                {areFiguresHidden && !results.isLoading && <ResultBar analysis={analysis} />}
            </View>
        </Screen>
    );
});

const styles = StyleSheet.create({
    body: {flex: 1},
    tools: {marginTop: SPACING.gap},
});
