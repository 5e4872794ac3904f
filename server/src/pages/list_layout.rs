//! Finds the headings, units and bullets of a list in the official app's plain layout, so that the
//! page can style them. It accepts any text.

use std::sync::LazyLock;

use regex::Regex;

const FOOTER_PREFIX: &str = "\nCreated with ";
const SECTION_HEADINGS: [&str; 5] = [
    "general's regiment",
    "auxiliary units",
    "unassigned units",
    "regiments of renown",
    "faction terrain",
];

static TITLE_LINE: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"(?:^| )([0-9]+)/([0-9]+) pts$"));
static UNIT_LINE: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^(.+) \(([0-9]{1,4})(?: Points)?\)$"));

#[derive(Debug, Default, PartialEq)]
pub struct ListLayout<'a> {
    pub points: Option<Points>,
    pub faction_name: Option<&'a str>,
    /// Header lines without a label, such as the formation and the season.
    pub tags: Vec<&'a str>,
    /// Label and value of lines such as `Drops: 2` and `Spell Lore - Lore of Ruin`.
    pub details: Vec<(&'a str, &'a str)>,
    pub sections: Vec<Section<'a>>,
}

#[derive(Debug, PartialEq)]
pub struct Points {
    pub total: u32,
    pub limit: u32,
}

#[derive(Debug, PartialEq)]
pub struct Section<'a> {
    pub heading: &'a str,
    pub units: Vec<Unit<'a>>,
}

#[derive(Debug, PartialEq)]
pub struct Unit<'a> {
    pub name: &'a str,
    pub points: Option<u32>,
    pub bullets: Vec<&'a str>,
}

impl Section<'_> {
    pub fn sum_points(&self) -> u32 {
        self.units.iter().filter_map(|unit| unit.points).sum()
    }

    /// The first unit of a regiment is its leader.
    pub fn is_regiment(&self) -> bool {
        self.heading
            .split(' ')
            .any(|word| word.eq_ignore_ascii_case("regiment"))
    }
}

pub fn parse_list_text(text: &str) -> ListLayout<'_> {
    let content = text
        .rsplit_once(FOOTER_PREFIX)
        .map_or(text, |(content, _)| content);
    let mut lines = content
        .lines()
        .map(str::trim)
        .filter(|line| !line.is_empty())
        .peekable();
    let mut layout = ListLayout {
        points: lines.peek().and_then(|line| parse_points(line)),
        ..ListLayout::default()
    };
    if layout.points.is_some() {
        lines.next();
    }

    for line in lines {
        if is_section_heading(line) {
            layout.sections.push(Section {
                heading: line,
                units: Vec::new(),
            });
        } else if let Some(section) = layout.sections.last_mut() {
            add_section_line(section, line);
        } else {
            add_header_line(&mut layout, line);
        }
    }
    layout
}

fn parse_points(line: &str) -> Option<Points> {
    let (_, [total, limit]) = TITLE_LINE.captures(line)?.extract();
    Some(Points {
        total: total.parse().ok()?,
        limit: limit.parse().ok()?,
    })
}

fn is_section_heading(line: &str) -> bool {
    let heading = line.to_lowercase().replace('’', "'");
    SECTION_HEADINGS.contains(&heading.as_str())
        || heading
            .strip_prefix("regiment ")
            .is_some_and(|number| number.parse::<u32>().is_ok())
}

fn add_header_line<'a>(layout: &mut ListLayout<'a>, line: &'a str) {
    let splits = [": ", " - "]
        .into_iter()
        .filter_map(|separator| line.split_once(separator));
    if let Some(detail) = splits.min_by_key(|(label, _)| label.len()) {
        layout.details.push(detail);
    } else if layout.faction_name.is_none() {
        layout.faction_name = Some(line);
    } else {
        layout.tags.push(line);
    }
}

fn add_section_line<'a>(section: &mut Section<'a>, line: &'a str) {
    match (line.strip_prefix('•'), section.units.last_mut()) {
        (Some(bullet), Some(unit)) => unit.bullets.push(bullet.trim_start()),
        _ => section.units.push(parse_unit(line)),
    }
}

fn parse_unit(line: &str) -> Unit<'_> {
    let (name, points) = match UNIT_LINE.captures(line).map(|captures| captures.extract()) {
        Some((_, [name, points])) => (name, points.parse().ok()),
        None => (line, None),
    };
    Unit {
        name,
        points,
        bullets: Vec::new(),
    }
}

fn compile_pattern(pattern: &str) -> Regex {
    Regex::new(pattern).expect("pattern is a valid regular expression")
}

#[cfg(test)]
mod tests {
    use proptest::{prelude::*, test_runner::RngSeed};

    use super::*;

    const LIST_TEXT: &str = "Tunnel Party 560/1000 pts\n\nSkaven\nClaw-horde\nDrops: 2\n\
        Spell Lore - Lore of Ruin (10 Points)\n\nGeneral’s Regiment\nGrey Seer (130)\n• General\n\
        Clanrats (300)\n\nFaction Terrain\nGnawhole (20 Points)\n\nCreated with Warhost\nData: 1";

    #[test]
    fn reads_the_points_from_the_title_line() {
        assert_eq!(
            parse_list_text(LIST_TEXT).points,
            Some(Points {
                total: 560,
                limit: 1000
            })
        );
    }

    #[test]
    fn takes_the_first_unlabelled_line_as_the_faction() {
        let layout = parse_list_text(LIST_TEXT);

        assert_eq!(
            (layout.faction_name, layout.tags),
            (Some("Skaven"), vec!["Claw-horde"])
        );
    }

    #[test]
    fn splits_labelled_header_lines() {
        let expected = [("Drops", "2"), ("Spell Lore", "Lore of Ruin (10 Points)")];

        assert_eq!(parse_list_text(LIST_TEXT).details, expected);
    }

    #[test]
    fn attaches_a_bullet_to_the_preceding_unit() {
        assert_eq!(
            parse_list_text(LIST_TEXT).sections[0].units[0].bullets,
            ["General"]
        );
    }

    #[test]
    fn sums_the_points_of_a_section() {
        assert_eq!(parse_list_text(LIST_TEXT).sections[0].sum_points(), 430);
    }

    #[test]
    fn omits_the_footer() {
        let expected = [Unit {
            name: "Gnawhole",
            points: Some(20),
            bullets: vec![],
        }];

        assert_eq!(parse_list_text(LIST_TEXT).sections[1].units, expected);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn unit_line_round_trips(name in r"\p{L}[\p{L}0-9 (),:’-]{0,30}", points in 0..5000u32) {
            let text = format!("Regiment 1\n{name} ({points})");

            let layout = parse_list_text(&text);

            let expected = Unit { name: &name, points: Some(points), bullets: vec![] };
            prop_assert_eq!(&layout.sections[0].units[0], &expected);
        }
    }
}
