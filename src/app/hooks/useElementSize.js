import {useCallback, useLayoutEffect, useRef, useState} from 'react';

/**
 * Measures a view before its first paint, and again whenever its layout changes. Spread the props on that view.
 *
 * @returns {[{width: number, height: number} | null, {ref: React.Ref<any>, onLayout: Function}]}
 */
export function useElementSize() {
    const ref = useRef(null);
    const [size, setSize] = useState(null);

    const updateSize = useCallback((width, height) => {
        // A view on a covered screen can report no size; it keeps its previous one.
        if (width > 0) {
            setSize((previous) =>
                previous?.width === width && previous.height === height ? previous : {width, height},
            );
        }
    }, []);
    const onLayout = useCallback(({nativeEvent: {layout}}) => updateSize(layout.width, layout.height), [updateSize]);
    useLayoutEffect(() => updateSize(ref.current?.offsetWidth, ref.current?.offsetHeight), [updateSize]);

    return [size, {ref, onLayout}];
}
