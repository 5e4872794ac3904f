import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useDeferredValue, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, EmptyState, IconButton, SearchField} from 'app/components';
import {SPACING} from 'app/theme';
import {CompactHeader, HeaderButtons} from '../shared/PageHeader';
import {ArmySectionList} from './ArmySectionList';
import {listArmySections} from './sections';

/**
 * Searches one army's warscrolls, rules and lores by name, and its warscrolls by keyword too.
 *
 * @param {{context: import('./sections').ArmyContext, view: string, onClose: () => void, onBack: () => void}} props
 */
export function ArmySearch({context, view, onClose, onBack}) {
    const {rules, army} = context;
    const [text, setText] = useState('');
    const query = useDeferredValue(text.trim());
    const sections = useMemo(() => listArmySections(context, {view, query}), [context, view, query]);

    return (
        <>
            <CompactHeader faction={rules.faction} title={army.name} />
            <HeaderButtons onBack={onBack}>
                <IconButton icon={X} color="onFaction" accessibilityLabel="Close search" onPress={onClose} />
            </HeaderButtons>
            <SearchField
                placeholder="Search by name or keyword"
                autoFocus
                value={text}
                onChangeText={setText}
                style={styles.field}
            />
            <ArmySectionList
                context={context}
                sections={sections}
                ListEmptyComponent={
                    query === '' ? null : (
                        <EmptyState
                            icon={Search}
                            title="Nothing by that name"
                            message={`Nothing in ${army.name} matches “${query}”.`}>
                            <Button label="Show everything" variant="secondary" onPress={onClose} />
                        </EmptyState>
                    )
                }
            />
        </>
    );
}

const styles = StyleSheet.create({
    field: {marginHorizontal: SPACING.screen, marginTop: SPACING.gap, marginBottom: 4},
});
