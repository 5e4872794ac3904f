import BowArrow from 'lucide-react-native/icons/bow-arrow';
import Swords from 'lucide-react-native/icons/swords';

/** The options of a `SegmentedControl` whose value is `isRanged`. */
export const WEAPON_KIND_OPTIONS = [
    {value: false, label: 'Melee', icon: Swords},
    {value: true, label: 'Shooting', icon: BowArrow},
];
