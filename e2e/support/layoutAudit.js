/**
 * Runs in the page. Describes each control without a role, a label or a 44 pt target, and each text that leaves its box
 * or the display sideways.
 *
 * @returns {string[]}
 */
export function findLayoutFaults() {
    const MIN_TARGET_SIZE = 43.5;
    const faults = [];

    function selectShown(selector) {
        return [...document.querySelectorAll(selector)].filter(
            (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
        );
    }

    function scrollsSideways(element) {
        return (
            element !== null &&
            (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement))
        );
    }

    for (const control of selectShown('button, input, textarea, [tabindex="0"]')) {
        const label = control.getAttribute('aria-label') ?? control.textContent;
        const {width, height} = control.getBoundingClientRect();
        const isInsideSentence = getComputedStyle(control).display === 'inline';
        if (!label) {
            faults.push(`control has no label: ${control.outerHTML.slice(0, 120)}`);
        }
        if (control.matches('div:not([role])')) {
            faults.push(`control "${label}" has no role`);
        }
        if (!isInsideSentence && Math.min(width, height) < MIN_TARGET_SIZE) {
            faults.push(`control "${label}" measures ${Math.round(width)} x ${Math.round(height)}`);
        }
    }

    for (const text of selectShown('[dir="auto"]:not(input, textarea)')) {
        const {left, right} = text.getBoundingClientRect();
        if ((left < -1 || right > window.innerWidth + 1) && !scrollsSideways(text)) {
            faults.push(`text "${text.textContent}" leaves the display`);
        }
        if (text.scrollWidth > text.clientWidth + 4 && getComputedStyle(text).textOverflow !== 'ellipsis') {
            faults.push(`text "${text.textContent}" overflows its box`);
        }
    }
    return faults;
}
