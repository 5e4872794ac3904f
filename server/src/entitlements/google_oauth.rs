//! Access tokens for a Google service account (the OAuth 2.0 JWT bearer grant).

use std::{fs, path::Path};

use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde::Deserialize;
use serde_json::json;
use tokio::sync::RwLock;
use url::Url;

const SCOPE: &str = "https://www.googleapis.com/auth/androidpublisher";
const GRANT_TYPE: &str = "urn:ietf:params:oauth:grant-type:jwt-bearer";
const ASSERTION_LIFETIME: TimeDelta = TimeDelta::minutes(5);
const REFRESH_MARGIN: TimeDelta = TimeDelta::minutes(1);

#[derive(Deserialize)]
struct KeyFile {
    client_email: String,
    private_key: String,
    token_uri: Url,
}

#[derive(Deserialize)]
struct TokenResponse {
    access_token: String,
    expires_in: u32,
}

struct CachedToken {
    access_token: String,
    refresh_at: DateTime<Utc>,
}

pub struct ServiceAccount {
    email: String,
    private_key: EncodingKey,
    token_url: Url,
    cached_token: RwLock<Option<CachedToken>>,
}

impl ServiceAccount {
    pub fn from_key_file(path: &Path) -> anyhow::Result<Self> {
        let key_file: KeyFile = serde_json::from_slice(&fs::read(path)?)?;
        Ok(Self {
            email: key_file.client_email,
            private_key: EncodingKey::from_rsa_pem(key_file.private_key.as_bytes())?,
            token_url: key_file.token_uri,
            cached_token: RwLock::default(),
        })
    }

    pub async fn get_access_token(&self, http_client: &reqwest::Client) -> anyhow::Result<String> {
        if let Some(token) = &*self.cached_token.read().await
            && Utc::now() < token.refresh_at
        {
            return Ok(token.access_token.clone());
        }

        let assertion = self.create_assertion()?;
        let request = http_client
            .post(self.token_url.clone())
            .form(&[("grant_type", GRANT_TYPE), ("assertion", &assertion)]);
        let response: TokenResponse = request.send().await?.error_for_status()?.json().await?;
        *self.cached_token.write().await = Some(CachedToken {
            access_token: response.access_token.clone(),
            refresh_at: Utc::now() + TimeDelta::seconds(response.expires_in.into())
                - REFRESH_MARGIN,
        });
        Ok(response.access_token)
    }

    fn create_assertion(&self) -> jsonwebtoken::errors::Result<String> {
        let now = Utc::now();
        let claims = json!({
            "iss": self.email,
            "scope": SCOPE,
            "aud": self.token_url,
            "iat": now.timestamp(),
            "exp": (now + ASSERTION_LIFETIME).timestamp(),
        });
        jsonwebtoken::encode(&Header::new(Algorithm::RS256), &claims, &self.private_key)
    }
}
