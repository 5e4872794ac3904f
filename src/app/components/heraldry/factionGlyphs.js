import Anchor from 'lucide-react-native/icons/anchor';
import Anvil from 'lucide-react-native/icons/anvil';
import Axe from 'lucide-react-native/icons/axe';
import Bone from 'lucide-react-native/icons/bone';
import Bug from 'lucide-react-native/icons/bug';
import Castle from 'lucide-react-native/icons/castle';
import Crown from 'lucide-react-native/icons/crown';
import Droplet from 'lucide-react-native/icons/droplet';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Eye from 'lucide-react-native/icons/eye';
import FishingHook from 'lucide-react-native/icons/fishing-hook';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Gem from 'lucide-react-native/icons/gem';
import Ghost from 'lucide-react-native/icons/ghost';
import HandFist from 'lucide-react-native/icons/hand-fist';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pyramid from 'lucide-react-native/icons/pyramid';
import Rat from 'lucide-react-native/icons/rat';
import Shell from 'lucide-react-native/icons/shell';
import Skull from 'lucide-react-native/icons/skull';
import Sun from 'lucide-react-native/icons/sun';
import Swords from 'lucide-react-native/icons/swords';
import Wine from 'lucide-react-native/icons/wine';
import Zap from 'lucide-react-native/icons/zap';

const ICONS_BY_GLYPH = {
    anchor: Anchor,
    anvil: Anvil,
    axe: Axe,
    bone: Bone,
    bug: Bug,
    castle: Castle,
    crown: Crown,
    droplet: Droplet,
    drumstick: Drumstick,
    eye: Eye,
    'fishing-hook': FishingHook,
    flag: Flag,
    flame: Flame,
    gem: Gem,
    ghost: Ghost,
    'hand-fist': HandFist,
    leaf: Leaf,
    moon: Moon,
    mountain: Mountain,
    'paw-print': PawPrint,
    pyramid: Pyramid,
    rat: Rat,
    shell: Shell,
    skull: Skull,
    sun: Sun,
    swords: Swords,
    wine: Wine,
    zap: Zap,
};

/**
 * Returns the icon of a faction's emblem, or a flag when the app lacks that glyph.
 *
 * @param {{glyph: string}} faction
 * @returns {import('../Icon').IconSource}
 */
export function getFactionIcon(faction) {
    return ICONS_BY_GLYPH[faction.glyph] ?? Flag;
}
