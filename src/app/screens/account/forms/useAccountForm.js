import {useMutation} from '@tanstack/react-query';
import mapValues from 'lodash/mapValues.js';
import {useState} from 'react';
import {FIELD_MESSAGES, FIELD_NAMES_BY_CODE} from './fieldMessages';

/**
 * One way to submit a form.
 *
 * @typedef {object} FormAction
 * @property {string} name
 * @property {Record<string, (text: string) => string | null>} validators Each returns an error code for its input.
 * @property {(values: Record<string, string>) => Promise<any>} sendValues
 * @property {(result: any) => void} onSuccess Not called once the screen has closed.
 */

/**
 * Holds a form's text, and puts each error beside the input that caused it.
 *
 * @param {Record<string, string>} initialValues
 * @returns {{
 *     values: Record<string, string>,
 *     failure: Error | null,
 *     activeActionName: string | null,
 *     getFieldProps: (name: string) => object,
 *     submitForm: (action: FormAction) => void,
 *     clearErrors: () => void,
 * }} `failure` is an error that belongs to no input.
 */
export function useAccountForm(initialValues) {
    const [values, setValues] = useState(initialValues);
    const [errorCodes, setErrorCodes] = useState({});
    const [failure, setFailure] = useState(null);
    // With a `gcTime` of 0, no password outlives its screen in the mutation cache.
    const mutation = useMutation({mutationFn: (action) => action.sendValues(values), gcTime: 0});

    function handleError(error) {
        const fieldName = FIELD_NAMES_BY_CODE[error.code];
        if (fieldName in values) {
            setErrorCodes({[fieldName]: error.code});
        } else {
            setFailure(error);
        }
    }

    function submitForm(action) {
        const nextErrorCodes = mapValues(action.validators, (validateText, name) => validateText(values[name]));
        setErrorCodes(nextErrorCodes);
        setFailure(null);
        if (!mutation.isPending && !Object.values(nextErrorCodes).some(Boolean)) {
            mutation.mutate(action, {onSuccess: (result) => action.onSuccess(result), onError: handleError});
        }
    }

    function getFieldProps(name) {
        return {
            value: values[name],
            error: FIELD_MESSAGES[errorCodes[name]],
            onChangeText(text) {
                setValues((current) => ({...current, [name]: text}));
                setErrorCodes((current) => ({...current, [name]: null}));
            },
        };
    }

    function clearErrors() {
        setErrorCodes({});
        setFailure(null);
    }

    const activeActionName = mutation.isPending ? mutation.variables.name : null;
    return {values, failure, activeActionName, getFieldProps, submitForm, clearErrors};
}
