import {createContext, useContext, useEffect, useId, useLayoutEffect, useMemo, useState} from 'react';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';
import {useIsScreenFocused} from 'app/hooks';
import {SheetFrame} from './SheetFrame';

const SheetHostContext = createContext(null);

function upsertSheet(sheets, sheet) {
    return sheets.some(({id}) => id === sheet.id)
        ? sheets.map((other) => (other.id === sheet.id ? sheet : other))
        : [...sheets, sheet];
}

function useAndroidBack(onBack) {
    useEffect(() => {
        if (Platform.OS !== 'android' || !onBack) {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onBack();
            return true;
        });
        return () => subscription.remove();
    }, [onBack]);
}

/**
 * Draws a screen's open sheets above it. They are not native modals, so a toast shows above a sheet, one sheet can
 * replace another at once, and a sheet stays open beneath a screen that it pushes.
 *
 * @param {{children: React.ReactNode}} props
 */
export function SheetHost({children}) {
    const [sheets, setSheets] = useState([]);
    const host = useMemo(
        () => ({
            showSheet: (sheet) => setSheets((current) => upsertSheet(current, sheet)),
            closeSheet: (id) =>
                setSheets((current) => current.map((sheet) => (sheet.id === id ? {...sheet, isClosing: true} : sheet))),
            removeSheet: (id) => setSheets((current) => current.filter((sheet) => sheet.id !== id)),
        }),
        [],
    );
    const topSheet = sheets.findLast((sheet) => !sheet.isClosing);
    useAndroidBack(useIsScreenFocused() ? topSheet?.onClose : undefined);

    return (
        <SheetHostContext value={host}>
            <View style={styles.fill}>
                <View aria-hidden={Boolean(topSheet)} collapsable={false} style={styles.fill}>
                    {children}
                </View>
                {sheets.map((sheet) => (
                    <SheetFrame key={sheet.id} {...sheet} isTopmost={sheet === topSheet} onClosed={host.removeSheet} />
                ))}
            </View>
        </SheetHostContext>
    );
}

/**
 * Shows a sheet in the nearest `SheetHost` for as long as the calling component is mounted.
 *
 * @param {{title: string, isTall: boolean, header: React.ReactNode, content: React.ReactNode, onClose: () => void}} sheet
 */
export function useHostedSheet(sheet) {
    const host = useContext(SheetHostContext);
    const id = useId();
    useLayoutEffect(() => host.showSheet({...sheet, id}), [host, sheet, id]);
    useLayoutEffect(() => () => host.closeSheet(id), [host, id]);
}

const styles = StyleSheet.create({
    fill: {flex: 1},
});
