import {startTransition, useEffect, useState} from 'react';

/**
 * Mounts its children just after the screen's first paint. Use it for content that starts below the visible area.
 *
 * @param {{isVisible?: boolean, children: React.ReactNode}} props `isVisible` mounts the children at once.
 */
export function DeferredContent({isVisible = false, children}) {
    const [isMounted, setIsMounted] = useState(isVisible);

    useEffect(() => {
        const frameId = requestAnimationFrame(() => startTransition(() => setIsMounted(true)));
        return () => cancelAnimationFrame(frameId);
    }, []);

    return isMounted || isVisible ? children : null;
}
