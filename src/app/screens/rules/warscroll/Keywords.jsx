import {useState} from 'react';
import {formatKeyword} from 'core/rules';
import {ChipRow, FilterChip, Section} from 'app/components';
import {GlossarySheet} from 'app/components/rules/GlossarySheet';

/**
 * A warscroll's keywords. A tap on one explains it.
 *
 * @param {{keywords: string[]}} props
 */
export function Keywords({keywords}) {
    const [explainedKeyword, setExplainedKeyword] = useState(null);

    return (
        <Section title="Keywords" caption="Tap to explain">
            <ChipRow>
                {keywords.map(formatKeyword).map((keyword) => (
                    <FilterChip key={keyword} label={keyword} onPress={() => setExplainedKeyword(keyword)} />
                ))}
            </ChipRow>
            {explainedKeyword ? (
                <GlossarySheet
                    title={explainedKeyword}
                    subtitle="Keyword"
                    terms={[explainedKeyword]}
                    fallbackText="This keyword has no rule of its own. Abilities and regiment options use it to name the units they apply to."
                    onClose={() => setExplainedKeyword(null)}
                />
            ) : null}
        </Section>
    );
}
