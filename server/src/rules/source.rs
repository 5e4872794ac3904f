use std::{path::PathBuf, str::FromStr, time::Duration};

use anyhow::{Context, ensure};
use rules_compiler::{
    MAX_SOURCE_BYTES, compile_snapshot, read_archive, read_source, snapshot::RulesSnapshot,
};
use tokio::task::spawn_blocking;
use url::Url;

const DOWNLOAD_TIMEOUT: Duration = Duration::from_secs(120);

/// The location of the community files.
#[derive(Clone)]
pub enum RulesSource {
    /// A directory or a `.tar.gz` file.
    Path(PathBuf),
    /// A `.tar.gz` file.
    Url(Url),
}

impl FromStr for RulesSource {
    type Err = anyhow::Error;

    fn from_str(value: &str) -> anyhow::Result<Self> {
        ensure!(!value.is_empty(), "expected a path or an HTTPS address");
        if !value.contains("://") {
            return Ok(Self::Path(value.into()));
        }
        let url = Url::parse(value)?;
        ensure!(
            url.scheme() == "https",
            "scheme must be https, received {}",
            url.scheme()
        );
        Ok(Self::Url(url))
    }
}

impl RulesSource {
    /// Reads or downloads the files and compiles them on a blocking thread.
    pub async fn compile_snapshot(&self) -> anyhow::Result<RulesSnapshot> {
        let files = match self.clone() {
            Self::Path(path) => spawn_blocking(move || read_source(&path)).await??,
            Self::Url(url) => {
                let archive = download_archive(url)
                    .await
                    .context("cannot download RULES_SOURCE")?;
                spawn_blocking(move || read_archive(archive.as_slice())).await??
            }
        };
        let compilation = spawn_blocking(move || compile_snapshot(&files)).await??;
        tracing::info!(warning_count = compilation.warnings.len(), "rules compiled");
        Ok(compilation.snapshot)
    }
}

/// Errors omit `url`, which can contain an access token.
async fn download_archive(url: Url) -> anyhow::Result<Vec<u8>> {
    let client = reqwest::Client::builder()
        .user_agent(concat!("warhost-server/", env!("CARGO_PKG_VERSION")))
        // Forbids a redirect from HTTPS to HTTP.
        .https_only(url.scheme() == "https")
        .timeout(DOWNLOAD_TIMEOUT)
        .build()?;
    let mut response = client
        .get(url)
        .send()
        .await
        .and_then(reqwest::Response::error_for_status)
        .map_err(reqwest::Error::without_url)?;

    let mut archive = Vec::new();
    while let Some(chunk) = response
        .chunk()
        .await
        .map_err(reqwest::Error::without_url)?
    {
        archive.extend_from_slice(&chunk);
        ensure!(
            archive.len() as u64 <= MAX_SOURCE_BYTES,
            "archive exceeds {MAX_SOURCE_BYTES} bytes"
        );
    }
    Ok(archive)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn from_str_reads_a_relative_path() {
        assert!(matches!(
            "../rules.tar.gz".parse(),
            Ok(RulesSource::Path(_))
        ));
    }

    #[test]
    fn from_str_rejects_plain_http() {
        assert!(
            "http://example.com/rules.tar.gz"
                .parse::<RulesSource>()
                .is_err()
        );
    }
}
