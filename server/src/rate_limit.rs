//! Fixed-window rate limits, kept in PostgreSQL so that all instances share them.

use std::net::{IpAddr, Ipv6Addr};

use sha2::{Digest, Sha256};

use crate::{
    AppState,
    auth::EmailAddress,
    config::RateLimitConfig,
    error::{ApiError, ApiResult},
};

/// One subscriber usually controls a whole /64 network.
const IPV6_NETWORK_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

pub enum RateLimit<'a> {
    Mails(&'a EmailAddress),
    LoginFailures(&'a EmailAddress),
    AuthRequests(IpAddr),
}

impl RateLimit<'_> {
    /// Counts one request, and fails with `RateLimited` if the current window is full.
    pub async fn consume(&self, state: &AppState) -> ApiResult<()> {
        let window = sqlx::query!(
            r#"
            INSERT INTO rate_limits AS stored (key_hash, request_count, window_ends_at)
            VALUES ($1, 1, now() + make_interval(mins => $2))
            ON CONFLICT (key_hash) DO UPDATE SET
                request_count = CASE WHEN stored.window_ends_at > now()
                    THEN stored.request_count + 1 ELSE 1 END,
                window_ends_at = CASE WHEN stored.window_ends_at > now()
                    THEN stored.window_ends_at ELSE excluded.window_ends_at END
            RETURNING request_count,
                ceil(extract(epoch FROM window_ends_at - now()))::integer AS "remaining_seconds!"
            "#,
            self.hash_key(),
            self.window_minutes(),
        )
        .fetch_one(&state.pool)
        .await?;

        if window.request_count.unsigned_abs() > self.max_count(&state.config.rate_limits) {
            return Err(ApiError::RateLimited {
                retry_after_seconds: window.remaining_seconds,
            });
        }
        Ok(())
    }

    /// Reverses one `consume`.
    pub async fn refund(&self, state: &AppState) -> ApiResult<()> {
        sqlx::query!(
            "UPDATE rate_limits SET request_count = request_count - 1
             WHERE key_hash = $1 AND request_count > 0",
            self.hash_key(),
        )
        .execute(&state.pool)
        .await?;
        Ok(())
    }

    fn max_count(&self, config: &RateLimitConfig) -> u32 {
        match self {
            Self::Mails(_) => config.mail_rate_limit,
            Self::LoginFailures(_) => config.login_failure_rate_limit,
            Self::AuthRequests(_) => config.auth_rate_limit,
        }
    }

    fn window_minutes(&self) -> i32 {
        match self {
            Self::Mails(_) => 60,
            Self::LoginFailures(_) => 15,
            Self::AuthRequests(_) => 1,
        }
    }

    fn hash_key(&self) -> Vec<u8> {
        let key = match self {
            Self::Mails(email) => format!("mail:{}", email.as_str()),
            Self::LoginFailures(email) => format!("login:{}", email.as_str()),
            Self::AuthRequests(address) => match address.to_canonical() {
                IpAddr::V4(address) => format!("auth:{address}"),
                IpAddr::V6(address) => format!("auth:{}", address & IPV6_NETWORK_MASK),
            },
        };
        Sha256::digest(key).to_vec()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn hash_address(address: &str) -> Vec<u8> {
        RateLimit::AuthRequests(address.parse().unwrap()).hash_key()
    }

    #[test]
    fn ipv6_addresses_of_one_network_share_a_key() {
        assert_eq!(
            hash_address("2001:db8::1"),
            hash_address("2001:db8::ffff:2")
        );
    }

    #[test]
    fn ipv4_mapped_addresses_have_separate_keys() {
        assert_ne!(
            hash_address("::ffff:192.0.2.1"),
            hash_address("::ffff:192.0.2.2")
        );
    }
}
