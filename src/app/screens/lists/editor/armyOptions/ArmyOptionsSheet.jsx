import Award from 'lucide-react-native/icons/award';
import {listHints, listOptionChoices, OPTION_KIND_LABELS, setOption, chooseBattleTacticCard} from 'core/armyLists';
import {BottomSheet, Button, Card, Section, Text} from 'app/components';
import {RuleMarkup} from 'app/components/rules/RuleMarkup';
import {ArmyOptionItem, ReadableChoiceItem} from './ArmyOptionItem';

function OptionSection({kind, resolvedList, editor}) {
    const chosenId = resolvedList.options.find((option) => option.kind === kind)?.id;
    return (
        <Section title={OPTION_KIND_LABELS[kind]}>
            <Card role="radiogroup" aria-label={OPTION_KIND_LABELS[kind]}>
                {listOptionChoices(resolvedList, kind).map((option) => (
                    <ArmyOptionItem
                        key={option.id}
                        option={option}
                        isSelected={option.id === chosenId}
                        onPress={() =>
                            editor.editList((list) => setOption(list, kind, option.id === chosenId ? null : option.id))
                        }
                        resolvedList={resolvedList}
                        editor={editor}
                    />
                ))}
            </Card>
        </Section>
    );
}

function CardRules({card}) {
    return (
        <>
            {card.setupText ? <RuleMarkup lead="Set-up" text={card.setupText} /> : null}
            {card.tactics.map(({stage, name, body}) => (
                <Card key={stage} isPadded>
                    <Text variant="heading" role="heading">
                        {name}
                    </Text>
                    <RuleMarkup lead={stage} text={body} />
                </Card>
            ))}
        </>
    );
}

function CardSection({resolvedList: {season, battleTacticCards}, editor}) {
    const chosenIds = battleTacticCards.filter(({card}) => card).map(({id}) => id);
    return (
        <Section title="Battle tactic cards" caption={`${chosenIds.length} of ${season.battleTacticCardCount}`}>
            <Card>
                {season.battleTacticCards.map((card) => (
                    <ReadableChoiceItem
                        key={card.id}
                        title={card.name}
                        detail={card.tactics.map(({name}) => name).join(', ')}
                        sheetSubtitle={OPTION_KIND_LABELS.battleTacticCard}
                        isMultiple
                        isSelected={chosenIds.includes(card.id)}
                        onPress={() => editor.editList((list) => chooseBattleTacticCard(list, card.id, season))}>
                        <CardRules card={card} />
                    </ReadableChoiceItem>
                ))}
            </Card>
        </Section>
    );
}

/**
 * Chooses a list's formation, lores, terrain or battle tactic cards.
 *
 * @param {import('../useListEditor').EditorProps & {optionKinds: string[]}} props
 */
export function ArmyOptionsSheet({resolvedList, editor, optionKinds}) {
    const enhancementHint = listHints(resolvedList).find(({fix}) => fix.kind === 'editUnit');

    return (
        <BottomSheet
            title="Army options"
            subtitle="Tap a choice again to clear it"
            onClose={editor.closeSheet}
            footer={
                <>
                    {enhancementHint && (
                        <Button
                            label="Enhancements"
                            icon={Award}
                            variant="secondary"
                            flex={7}
                            onPress={() => editor.runAction(enhancementHint.fix)}
                        />
                    )}
                    <Button label="Done" flex={4} onPress={editor.closeSheet} />
                </>
            }>
            {optionKinds.map((kind) => {
                const KindSection = kind === 'battleTacticCard' ? CardSection : OptionSection;
                return <KindSection key={kind} kind={kind} resolvedList={resolvedList} editor={editor} />;
            })}
        </BottomSheet>
    );
}
