/**
 * @template Value
 * @typedef {object} Observable
 * @property {() => Value} getValue
 * @property {(value: Value) => void} setValue
 * @property {(listener: (value: Value) => void) => () => void} subscribe
 */

/**
 * Creates a value that notifies its subscribers when it is replaced.
 *
 * @template Value
 * @param {Value} initialValue
 * @returns {Observable<Value>}
 */
export function createObservable(initialValue) {
    const listeners = new Set();
    let currentValue = initialValue;

    return {
        getValue: () => currentValue,
        setValue(value) {
            currentValue = value;
            [...listeners].forEach((listener) => listener(value));
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
    };
}
