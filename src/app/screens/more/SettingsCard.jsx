import {useState} from 'react';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Wind from 'lucide-react-native/icons/wind';
import {Card, CardItem, OptionSheet, ToggleItem} from 'app/components';
import {useSetting} from 'app/hooks';

const APPEARANCE_OPTIONS = [
    {value: 'system', label: 'System', detail: 'Follows your phone'},
    {value: 'dark', label: 'Dark', detail: 'Charcoal and brass'},
    {value: 'light', label: 'Light', detail: 'Parchment and ink'},
];

const TEXT_SCALE_OPTIONS = [
    {value: 1, label: 'Standard', valueText: '100%'},
    {value: 1.15, label: 'Large', valueText: '115%'},
    {value: 1.3, label: 'Largest', valueText: '130%'},
];

function ChoiceSetting({name, title, subtitle, icon, options}) {
    const [value, setValue] = useSetting(name);
    const [isChoosing, setIsChoosing] = useState(false);

    return (
        <>
            <CardItem
                icon={icon}
                title={title}
                valueText={options.find((option) => option.value === value)?.label}
                hasChevron
                onPress={() => setIsChoosing(true)}
            />
            {isChoosing && (
                <OptionSheet
                    title={title}
                    subtitle={subtitle}
                    options={options}
                    value={value}
                    onSelect={setValue}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </>
    );
}

function ToggleSetting({name, ...itemProps}) {
    const [isOn, setIsOn] = useSetting(name);
    return <ToggleItem isOn={isOn} onChange={setIsOn} {...itemProps} />;
}

/** The settings that belong to this phone. */
export function SettingsCard() {
    return (
        <Card>
            <ChoiceSetting name="appearance" title="Appearance" icon={SunMoon} options={APPEARANCE_OPTIONS} />
            <ChoiceSetting
                name="textScale"
                title="Text size"
                subtitle="On top of your phone’s own text size"
                icon={ALargeSmall}
                options={TEXT_SCALE_OPTIONS}
            />
            <ToggleSetting name="isMotionReduced" title="Reduce motion" icon={Wind} />
            <ToggleSetting name="areHapticsEnabled" title="Haptics" icon={Vibrate} />
        </Card>
    );
}
