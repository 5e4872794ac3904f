import {useState} from 'react';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import {MAX_EMAIL_LENGTH, MIN_PASSWORD_LENGTH} from 'core/account';
import {IconButton, TextInputField} from 'app/components';

/**
 * An email input with the right keyboard and autofill.
 *
 * @param {object} props The props of `TextInputField`.
 */
export function EmailField(props) {
    return (
        <TextInputField
            accessibilityLabel="Email address"
            icon={Mail}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            maxLength={MAX_EMAIL_LENGTH}
            {...props}
        />
    );
}

/**
 * A password input whose text can be revealed. It has no `maxLength`, which would silently cut a pasted password.
 *
 * @param {{label: string, isNew?: boolean}} props Also accepts the props of `TextInputField`.
 */
export function PasswordField({label, isNew = false, ...fieldProps}) {
    const [isRevealed, setIsRevealed] = useState(false);

    return (
        <TextInputField
            label={label}
            icon={KeyRound}
            placeholder={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
            secureTextEntry={!isRevealed}
            autoCapitalize="none"
            autoComplete={isNew ? 'new-password' : 'current-password'}
            autoCorrect={false}
            trailing={
                <IconButton
                    icon={isRevealed ? EyeOff : Eye}
                    accessibilityLabel={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
                    onPress={() => setIsRevealed(!isRevealed)}
                />
            }
            {...fieldProps}
        />
    );
}
