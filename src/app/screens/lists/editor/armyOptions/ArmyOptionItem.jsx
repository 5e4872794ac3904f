import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import {useState} from 'react';
import {OPTION_KIND_LABELS} from 'core/armyLists';
import {joinDetails} from 'core/text';
import {Button, Card, CardItem, ChoiceItem, IconButton} from 'app/components';
import {AbilitySheet} from 'app/components/rules/AbilitySheet';
import {RuleMarkup} from 'app/components/rules/RuleMarkup';
import {formatExtraPoints} from '../../pointsText';

/**
 * A choice whose rules the player can read, and choose from, in a sheet.
 *
 * @param {object} props Also accepts the props of `ChoiceItem`.
 * @param {string} props.title
 * @param {string} props.sheetSubtitle
 * @param {import('core/ports/apiSchema').RuleText[]} [props.abilities]
 * @param {React.ReactNode} props.children Follows the abilities in the sheet.
 */
export function ReadableChoiceItem({sheetSubtitle, abilities = [], children, ...itemProps}) {
    const [isReading, setIsReading] = useState(false);
    const {title, isSelected, onPress} = itemProps;

    function chooseFromSheet() {
        setIsReading(false);
        onPress();
    }

    return (
        <>
            <ChoiceItem
                {...itemProps}
                action={
                    <IconButton
                        icon={Info}
                        accessibilityLabel={`Rules of ${title}`}
                        onPress={() => setIsReading(true)}
                    />
                }
            />
            {isReading && (
                <AbilitySheet
                    title={title}
                    subtitle={sheetSubtitle}
                    abilities={abilities}
                    onClose={() => setIsReading(false)}
                    footer={
                        <Button
                            label={isSelected ? 'Remove from list' : 'Choose this'}
                            variant={isSelected ? 'secondary' : 'primary'}
                            flex={1}
                            onPress={chooseFromSheet}
                        />
                    }>
                    {children}
                </AbilitySheet>
            )}
        </>
    );
}

function summarizeRules({name, rules}) {
    if (rules.length === 1 && rules[0].title === name) {
        return rules[0].timing ?? 'Passive';
    }
    return rules.map(({title}) => title.replace(/^Summon /, '')).join(', ');
}

/**
 * A formation, lore, terrain feature or enhancement as a choice.
 *
 * @param {import('../useListEditor').EditorProps & {
 *     option: import('core/ports/apiSchema').ArmyOption,
 *     isSelected: boolean,
 *     onPress: () => void,
 *     detail?: string,
 * }} props
 */
export function ArmyOptionItem({
    resolvedList: {factionRules, season},
    editor,
    option,
    detail = summarizeRules(option),
    ...itemProps
}) {
    const pointsText = formatExtraPoints(option.pointsBySeasonId[season.id]);
    return (
        <ReadableChoiceItem
            title={option.name}
            detail={detail}
            valueText={pointsText}
            sheetSubtitle={joinDetails([option.enhancementKind ?? OPTION_KIND_LABELS[option.kind], pointsText])}
            abilities={option.rules}
            {...itemProps}>
            {option.restrictionText ? <RuleMarkup text={option.restrictionText} color="textSecondary" /> : null}
            {option.warscrollIds.length > 0 && (
                <Card>
                    {option.warscrollIds.map((id) => (
                        <CardItem
                            key={id}
                            icon={ScrollText}
                            title={factionRules.warscrollsById.get(id).name}
                            hasChevron
                            onPress={() => editor.openWarscroll(id)}
                        />
                    ))}
                </Card>
            )}
        </ReadableChoiceItem>
    );
}
