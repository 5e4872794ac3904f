use chrono::{DateTime, Datelike, SecondsFormat, Utc};
use serde::{Deserialize, Deserializer, Serialize, Serializer, de::Error};
use utoipa::ToSchema;

/// An RFC 3339 instant with millisecond precision. Responses always use UTC and three decimals.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, sqlx::Type, ToSchema)]
#[sqlx(transparent)]
#[schema(value_type = String, format = DateTime, example = "2027-01-08T10:00:00.000Z")]
pub struct Timestamp(pub DateTime<Utc>);

impl Timestamp {
    pub fn now() -> Self {
        Self(Utc::now())
    }
}

impl From<DateTime<Utc>> for Timestamp {
    fn from(instant: DateTime<Utc>) -> Self {
        Self(instant)
    }
}

impl Serialize for Timestamp {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_str(&self.0.to_rfc3339_opts(SecondsFormat::Millis, true))
    }
}

impl<'de> Deserialize<'de> for Timestamp {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let text = String::deserialize(deserializer)?;
        let instant = DateTime::parse_from_rfc3339(&text).map_err(D::Error::custom)?;
        DateTime::from_timestamp_millis(instant.timestamp_millis())
            .filter(|instant| (0..=9999).contains(&instant.year()))
            .map(Self)
            .ok_or_else(|| D::Error::custom("year must be between 0 and 9999 in UTC"))
    }
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::*;

    fn round_trip(text: &str) -> serde_json::Result<serde_json::Value> {
        serde_json::to_value(serde_json::from_value::<Timestamp>(json!(text))?)
    }

    #[test]
    fn keeps_zero_milliseconds() {
        assert_eq!(
            round_trip("2027-01-08T10:00:00.000Z").unwrap(),
            "2027-01-08T10:00:00.000Z"
        );
    }

    #[test]
    fn converts_an_offset_to_utc() {
        assert_eq!(
            round_trip("2027-01-08T12:00:00.250+02:00").unwrap(),
            "2027-01-08T10:00:00.250Z"
        );
    }

    #[test]
    fn rejects_an_instant_after_year_9999() {
        assert!(round_trip("9999-12-31T23:00:00.000-05:00").is_err());
    }
}
