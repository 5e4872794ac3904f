use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use aws_sdk_s3::{
    Client,
    config::{
        BehaviorVersion, Credentials, Region, RequestChecksumCalculation,
        ResponseChecksumValidation, timeout::TimeoutConfig,
    },
    error::SdkError,
};
use axum::body::Bytes;
use clap::Args;
use secrecy::{ExposeSecret, SecretString};
use url::Url;

use super::{PhotoKey, PhotoStore};

const OPERATION_TIMEOUT: Duration = Duration::from_secs(20);

#[derive(Args)]
pub struct S3Config {
    /// Address of an S3-compatible store
    #[arg(long, env)]
    pub s3_endpoint: Url,

    /// Region that requests are signed for
    #[arg(long, env, default_value = "us-east-1")]
    pub s3_region: String,

    /// An existing private bucket
    #[arg(long, env)]
    pub s3_bucket: String,

    /// Access key that can put, get, list and delete the bucket's objects
    #[arg(long, env)]
    pub s3_access_key_id: String,

    /// Secret of that access key
    #[arg(long, env, hide_env_values = true)]
    pub s3_secret_access_key: SecretString,
}

pub struct S3PhotoStore {
    client: Client,
    bucket: String,
}

impl S3PhotoStore {
    pub fn new(config: S3Config) -> Self {
        let secret = config.s3_secret_access_key.expose_secret();
        let client_config = aws_sdk_s3::Config::builder()
            .behavior_version(BehaviorVersion::latest())
            .endpoint_url(config.s3_endpoint.as_str().trim_end_matches('/'))
            .force_path_style(true)
            .region(Region::new(config.s3_region))
            .credentials_provider(Credentials::new(
                config.s3_access_key_id,
                secret,
                None,
                None,
                "warhost",
            ))
            .timeout_config(
                TimeoutConfig::builder()
                    .operation_timeout(OPERATION_TIMEOUT)
                    .build(),
            )
            // Some compatible stores reject the checksums that the SDK adds by default.
            .request_checksum_calculation(RequestChecksumCalculation::WhenRequired)
            .response_checksum_validation(ResponseChecksumValidation::WhenRequired)
            .build();
        Self {
            client: Client::from_conf(client_config),
            bucket: config.s3_bucket,
        }
    }
}

#[async_trait]
impl PhotoStore for S3PhotoStore {
    async fn put_photo(&self, key: PhotoKey, content: Bytes) -> anyhow::Result<()> {
        let request = self
            .client
            .put_object()
            .bucket(&self.bucket)
            .key(key.to_string());
        request
            .body(content.into())
            .send()
            .await
            .context("S3 PutObject failed")?;
        Ok(())
    }

    async fn get_photo(&self, key: PhotoKey) -> anyhow::Result<Option<Bytes>> {
        let request = self
            .client
            .get_object()
            .bucket(&self.bucket)
            .key(key.to_string());
        match request.send().await {
            Ok(object) => Ok(Some(object.body.collect().await?.into_bytes())),
            Err(SdkError::ServiceError(error)) if error.err().is_no_such_key() => Ok(None),
            Err(error) => Err(error).context("S3 GetObject failed"),
        }
    }

    async fn delete_photo(&self, key: PhotoKey) -> anyhow::Result<()> {
        let request = self
            .client
            .delete_object()
            .bucket(&self.bucket)
            .key(key.to_string());
        request.send().await.context("S3 DeleteObject failed")?;
        Ok(())
    }
}
