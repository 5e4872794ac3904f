//! Settings shared by every entry point. An adapter declares its own beside its code.

use anyhow::ensure;
use clap::{ArgAction, Args};
use cron::Schedule;
use lettre::{Address, message::Mailbox};
use secrecy::SecretString;
use url::Url;

use crate::rules::RulesSource;

#[derive(Args)]
pub struct Config {
    /// Origin at which users reach this server; links in mails and shared lists start with it
    #[arg(long, env, value_parser = parse_origin)]
    pub public_url: Url,

    /// Key that signs bearer tokens; at least 32 bytes
    #[arg(long, env, hide_env_values = true)]
    pub jwt_secret: SecretString,

    /// Sender of all mail, such as "Warhost <hello@example.com>"
    #[arg(long, env)]
    pub mail_from: Mailbox,

    /// Address shown on the privacy and terms pages
    #[arg(long, env)]
    pub contact_email: Address,

    /// Link that opens the app; the sign-in token is appended to it
    #[arg(long, env, default_value = "warhost://auth?token=")]
    pub app_link_base: Url,

    /// Take the client's address from the last X-Forwarded-For entry
    #[arg(long, env, default_value_t = false, action = ArgAction::Set)]
    pub trust_proxy: bool,

    /// Community rules files: a directory, a .tar.gz file or its HTTPS address
    #[arg(long, env, hide_env_values = true)]
    pub rules_source: Option<RulesSource>,

    /// When to compile the rules source; a cron expression with seconds, in UTC
    #[arg(long, env, default_value = "0 30 */6 * * *")]
    pub rules_refresh_schedule: Schedule,

    /// When to erase deleted accounts, recheck entitlements and prune expired data
    #[arg(long, env, default_value = "0 0 * * * *")]
    pub maintenance_schedule: Schedule,

    #[command(flatten)]
    pub rate_limits: RateLimitConfig,
}

#[derive(Args)]
pub struct RateLimitConfig {
    /// Mails per email address per hour
    #[arg(long, env, default_value_t = 5)]
    pub mail_rate_limit: u32,

    /// Wrong passwords per email address per 15 minutes
    #[arg(long, env, default_value_t = 10)]
    pub login_failure_rate_limit: u32,

    /// Authentication requests per IP address per minute
    #[arg(long, env, default_value_t = 60)]
    pub auth_rate_limit: u32,
}

impl Config {
    /// Returns the address at which users reach `path`, which starts with a slash.
    pub(crate) fn build_public_url(&self, path: &str) -> String {
        format!("{}{path}", self.public_url.origin().ascii_serialization())
    }
}

fn parse_origin(value: &str) -> anyhow::Result<Url> {
    let url = Url::parse(value)?;
    ensure!(
        matches!(url.scheme(), "http" | "https") && url.path() == "/",
        "expected an HTTP origin without a path, such as https://api.example.com"
    );
    Ok(url)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parse_origin_accepts_a_host_and_port() {
        assert!(parse_origin("http://localhost:8080").is_ok());
    }

    #[test]
    fn parse_origin_rejects_a_path() {
        assert!(parse_origin("https://example.com/api").is_err());
    }
}
