import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import {BottomSheet} from 'app/components';
import {AbilitySheet} from 'app/components/rules/AbilitySheet';
import {GlossaryCard} from 'app/components/rules/GlossarySheet';
import {RuleMarkup} from 'app/components/rules/RuleMarkup';
import {BattleplanSheet, TacticCardSheet, TopicSheet} from '../reference/ReferenceSheets';
import {PageLinks} from './PageLinks';

function LinkSheet({link, onOpenPage, onClose}) {
    switch (link.type) {
        case 'term':
            return (
                <BottomSheet title={link.glossaryEntry.term} subtitle="Glossary" onClose={onClose}>
                    <GlossaryCard body={link.glossaryEntry.body} />
                </BottomSheet>
            );
        case 'topic':
            return <TopicSheet topic={link.topic} onClose={onClose} />;
        case 'battleplan':
            return <BattleplanSheet battleplan={link.battleplan} season={link.season} onClose={onClose} />;
        case 'tacticCard':
            return <TacticCardSheet card={link.card} season={link.season} onClose={onClose} />;
        default:
            return (
                <AbilitySheet title={link.title} subtitle={link.subtitle} abilities={link.abilities} onClose={onClose}>
                    {link.note ? <RuleMarkup text={link.note} color="textSecondary" /> : null}
                    <PageLinks pages={link.relatedPages} onOpenPage={onOpenPage} />
                </AbilitySheet>
            );
    }
}

/**
 * Opens a `RulesLink`: a faction or warscroll through `onOpenPage`, and anything else in `linkSheet`, which the
 * screen renders.
 *
 * @param {(link: import('core/rules/bookmarks').PageLink) => void} onOpenPage
 * @returns {{openLink: (link: import('core/rules/links').RulesLink) => void, linkSheet: React.ReactNode}}
 */
export function useLinkOpener(onOpenPage) {
    const [sheetLink, setSheetLink] = useState(null);
    const openLink = useCallback(
        (link) => {
            if (link.type === 'faction' || link.type === 'warscroll') {
                Keyboard.dismiss();
                onOpenPage(link);
            } else {
                setSheetLink(link);
            }
        },
        [onOpenPage],
    );

    return {
        openLink,
        linkSheet: sheetLink && (
            <LinkSheet link={sheetLink} onOpenPage={onOpenPage} onClose={() => setSheetLink(null)} />
        ),
    };
}
