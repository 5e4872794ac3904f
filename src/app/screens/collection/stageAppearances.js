import Grid from 'lucide-react-native/icons/grid-3x3';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sprout from 'lucide-react-native/icons/sprout';
import Swords from 'lucide-react-native/icons/swords';
import Wrench from 'lucide-react-native/icons/wrench';
import {STAGES} from 'core/collection';

export const STAGE_APPEARANCES = {
    sprue: {label: 'Sprue', color: 'stageSprue', icon: Grid},
    assembled: {label: 'Assembled', color: 'stageAssembled', icon: Wrench},
    primed: {label: 'Primed', color: 'stagePrimed', icon: SprayCan},
    painted: {label: 'Painted', color: 'stagePainted', icon: Paintbrush},
    based: {label: 'Based', color: 'stageBased', icon: Sprout},
    battleReady: {label: 'Battle-ready', color: 'stageBattleReady', icon: Swords},
};

/**
 * Returns a segment of a ring or bar for each stage that has models, starting with battle-ready.
 *
 * @param {import('core/collection/progress').Progress} progress
 * @returns {{stage: import('core/ports/apiSchema').CollectionStage, value: number, color: string}[]}
 */
export function listStageSegments({modelCountsByStage}) {
    return STAGES.filter((stage) => modelCountsByStage[stage] > 0)
        .map((stage) => ({stage, value: modelCountsByStage[stage], color: STAGE_APPEARANCES[stage].color}))
        .reverse();
}
