import {startTransition, useEffect, useState} from 'react';

/**
 * Mounts its children just after the screen's first paint. Use it for content that starts below the visible area.
 *
 * @param {{children: React.ReactNode}} props
 */
export function DeferredContent({children}) {
    const [isMounted, setIsMounted] = useState(false);

    useEffect(() => {
        const frameId = requestAnimationFrame(() => startTransition(() => setIsMounted(true)));
        return () => cancelAnimationFrame(frameId);
    }, []);

    return isMounted ? children : null;
}
