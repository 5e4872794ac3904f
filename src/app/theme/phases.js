import BowArrow from 'lucide-react-native/icons/bow-arrow';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Shield from 'lucide-react-native/icons/shield';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Swords from 'lucide-react-native/icons/swords';
import {HERALDRY_COLORS} from './colors';

const {onFaction: LIGHT_TEXT, onEmblemBorder: DARK_TEXT} = HERALDRY_COLORS;

/** The look of each `PhaseColor`, which is the same in both themes. `outline` is a `ColorName`. */
export const PHASE_STYLES = {
    start: {fill: '#050505', foreground: LIGHT_TEXT, icon: Flag, outline: 'borderStrong'},
    hero: {fill: '#D2AC3C', foreground: DARK_TEXT, icon: Sparkles},
    movement: {fill: '#646A73', foreground: LIGHT_TEXT, icon: Footprints},
    shooting: {fill: '#146C7E', foreground: LIGHT_TEXT, icon: BowArrow},
    charge: {fill: '#B2500C', foreground: LIGHT_TEXT, icon: ChevronsRight},
    combat: {fill: '#A5252A', foreground: LIGHT_TEXT, icon: Swords},
    end: {fill: '#6B3F9E', foreground: LIGHT_TEXT, icon: Hourglass},
    passive: {fill: '#2C6E3F', foreground: LIGHT_TEXT, icon: Shield},
};
