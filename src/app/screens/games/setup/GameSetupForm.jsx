import range from 'lodash/range.js';
import {Field, SegmentedControl} from 'app/components';
import {MAX_ROUND_COUNT} from 'core/games';
import {BattleplanFields} from './BattleplanFields';
import {NameField, SeasonField, SideFactionField} from './CommonFields';
import {MyListField, OpponentListField} from './ListFields';
import {SeasonArmyFields} from './SeasonArmyFields';
import {useRecentValues} from './useRecentValues';
import {VersusBanners} from './VersusBanners';

/** @typedef {import('core/games/setup').GameSetup} GameSetup */
/** @typedef {{setup: GameSetup, onChange: (updateSetup: (latest: GameSetup) => GameSetup) => void}} SetupProps */

/**
 * The fields that New game and Edit set-up share. Put it inside `ScreenContent`.
 *
 * @param {SetupProps & {onImportList: () => void, showsErrors?: boolean, minRoundCount?: number}} props
 */
export function GameSetupForm({setup, onChange, onImportList, showsErrors = false, minRoundCount = 1}) {
    const fieldProps = {setup, onChange, recentValues: useRecentValues()};

    return (
        <>
            <VersusBanners setup={setup} />
            <MyListField setup={setup} onChange={onChange} />
            {!setup.myList && <SideFactionField {...fieldProps} side="me" showsError={showsErrors} />}
            <SideFactionField {...fieldProps} side="opponent" showsError={showsErrors} />
            <NameField {...fieldProps} field="opponentName" label="Opponent" placeholder="Name">
                <OpponentListField setup={setup} onChange={onChange} onImportList={onImportList} />
            </NameField>
            <BattleplanFields {...fieldProps} />
            {setup.season && <SeasonArmyFields setup={setup} onChange={onChange} />}
            <Field label="Rounds">
                <SegmentedControl
                    accessibilityLabel="Rounds"
                    options={range(minRoundCount, MAX_ROUND_COUNT + 1).map((value) => ({value, label: String(value)}))}
                    value={setup.rounds}
                    onChange={(rounds) => onChange((latest) => ({...latest, rounds}))}
                />
            </Field>
            <NameField {...fieldProps} field="eventName" label="Event · optional" placeholder="Name">
                {setup.season && <SeasonField setup={setup} onChange={onChange} />}
            </NameField>
        </>
    );
}
