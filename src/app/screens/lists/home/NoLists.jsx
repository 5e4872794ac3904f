import Plus from 'lucide-react-native/icons/plus';
import Swords from 'lucide-react-native/icons/swords';
import {StyleSheet, View} from 'react-native';
import {Button, EmptyState, FactionEmblem, OutlinedEmblem, Row} from 'app/components';

const LEFT_HERALDRY = {grandAlliance: 'Chaos', color: '#961C1C', glyph: 'axe'};
const RIGHT_HERALDRY = {grandAlliance: 'Death', color: '#533C85', glyph: 'skull'};

/**
 * The Lists tab before the first list exists.
 *
 * @param {{onCreateList: () => void, onStartGame: () => void}} props
 */
export function NoLists({onCreateList, onStartGame}) {
    return (
        <EmptyState
            title="Muster your first army"
            message="Pick a faction and add regiments. Warhost counts the points and checks the rules."
            artwork={
                <Row gap={0}>
                    <FactionEmblem faction={LEFT_HERALDRY} width={50} />
                    <View style={styles.centerEmblem}>
                        <OutlinedEmblem icon={Plus} width={78} />
                    </View>
                    <FactionEmblem faction={RIGHT_HERALDRY} width={50} />
                </Row>
            }>
            <Button label="Create your first list" icon={Plus} onPress={onCreateList} />
            <Button label="Start a game" icon={Swords} variant="secondary" onPress={onStartGame} />
        </EmptyState>
    );
}

const styles = StyleSheet.create({
    centerEmblem: {zIndex: 1, marginHorizontal: -14},
});
