use std::fmt;

use serde::{Deserialize, Serialize};

use crate::error::{ApiError, ApiResult};

const MAX_EMAIL_BYTES: usize = 254;

/// A valid, trimmed, lowercase address.
#[derive(Clone, Serialize, Deserialize, sqlx::Type)]
#[sqlx(transparent)]
pub struct EmailAddress(String);

impl EmailAddress {
    pub fn parse(input: &str) -> ApiResult<Self> {
        let email = input.trim().to_lowercase();
        let is_valid = email.len() <= MAX_EMAIL_BYTES
            && !email
                .contains(|character: char| character.is_whitespace() || character.is_control())
            && email
                .parse::<lettre::Address>()
                .is_ok_and(|address| address.domain().contains('.'));
        if is_valid {
            Ok(Self(email))
        } else {
            Err(ApiError::InvalidEmail)
        }
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

/// Redacts the address, so that it cannot be logged by accident.
impl fmt::Debug for EmailAddress {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter
            .debug_tuple("EmailAddress")
            .finish_non_exhaustive()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parse_trims_and_lowercases() {
        let email = EmailAddress::parse(" General+AoS@Example.COM\u{a0}").unwrap();

        assert_eq!(email.as_str(), "general+aos@example.com");
    }

    #[test]
    fn parse_rejects_malformed_addresses() {
        let inputs = [
            "",
            "general",
            "general@example",
            "a@example.com,b@example.com",
            "general@example.com\r\nBcc: b@example.com",
            "gene\0ral@example.com",
        ];
        for input in inputs {
            assert!(EmailAddress::parse(input).is_err(), "accepted {input:?}");
        }
    }
}
