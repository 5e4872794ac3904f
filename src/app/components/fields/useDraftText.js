import {useState} from 'react';

/**
 * Holds typed text until the `value` prop catches up. A value that passes through the record store or the sheet host
 * arrives a render late, and an input that showed the old value meanwhile would move its caret.
 *
 * @param {string} value Replaces the draft when it changes to something that was not typed.
 * @param {(text: string) => void} onChangeText
 * @returns {[string, (text: string) => void]}
 */
export function useDraftText(value, onChangeText) {
    const [previousValue, setPreviousValue] = useState(value);
    const [pendingTexts, setPendingTexts] = useState([]);

    if (value !== previousValue) {
        const pendingIndex = pendingTexts.indexOf(value);
        setPreviousValue(value);
        setPendingTexts(pendingIndex === -1 ? [] : pendingTexts.slice(pendingIndex + 1));
    }

    function changeText(text) {
        setPendingTexts((texts) => [...texts, text]);
        onChangeText(text);
    }

    return [pendingTexts.at(-1) ?? value, changeText];
}
