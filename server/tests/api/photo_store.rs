//! The `PhotoStore` contract. It runs against the directory store and, when `TEST_S3_ENDPOINT`,
//! `TEST_S3_ACCESS_KEY_ID` and `TEST_S3_SECRET_ACCESS_KEY` are set, against that S3 server too.

use std::env;

use aws_sdk_s3::config::{BehaviorVersion, Credentials, Region};
use axum::body::Bytes;
use sqlx::PgPool;
use uuid::Uuid;
use warhost_server::photos::{PhotoKey, PhotoStore, S3Config, S3PhotoStore};

use crate::support::*;

const BUCKET: &str = "warhost-test";
const REGION: &str = "us-east-1";

fn read_s3_config() -> Option<S3Config> {
    Some(S3Config {
        s3_endpoint: env::var("TEST_S3_ENDPOINT").ok()?.parse().unwrap(),
        s3_region: REGION.into(),
        s3_bucket: BUCKET.into(),
        s3_access_key_id: env::var("TEST_S3_ACCESS_KEY_ID").unwrap(),
        s3_secret_access_key: env::var("TEST_S3_SECRET_ACCESS_KEY").unwrap().into(),
    })
}

async fn create_bucket(config: &S3Config) {
    let secret = secrecy::ExposeSecret::expose_secret(&config.s3_secret_access_key);
    let client_config = aws_sdk_s3::Config::builder()
        .behavior_version(BehaviorVersion::latest())
        .endpoint_url(config.s3_endpoint.as_str())
        .force_path_style(true)
        .region(Region::new(REGION))
        .credentials_provider(Credentials::new(
            &config.s3_access_key_id,
            secret,
            None,
            None,
            "test",
        ))
        .build();
    let request = aws_sdk_s3::Client::from_conf(client_config)
        .create_bucket()
        .bucket(BUCKET);
    if let Err(error) = request.send().await {
        let error = error.into_service_error();
        assert!(error.is_bucket_already_owned_by_you(), "{error:?}");
    }
}

type StoreFactory<'a> = &'a dyn Fn() -> Box<dyn PhotoStore>;

/// Calls `test` once per implementation. The stores of one factory share their content.
async fn run_with_each_store(test: impl AsyncFn(StoreFactory<'_>)) {
    let directory = tempfile::tempdir().unwrap();
    test(&|| Box::new(DirectoryPhotoStore::new(directory.path().into()))).await;
    if let Some(config) = read_s3_config() {
        create_bucket(&config).await;
        test(&|| Box::new(S3PhotoStore::new(read_s3_config().unwrap()))).await;
    }
}

fn generate_key() -> PhotoKey {
    PhotoKey {
        user_id: Uuid::new_v4(),
        photo_id: Uuid::new_v4(),
    }
}

#[tokio::test]
async fn get_returns_a_photo_of_the_maximum_size() {
    run_with_each_store(async |create_store| {
        let (store, key) = (create_store(), generate_key());
        let content = Bytes::from(b"image".repeat(1024 * 1024));

        store.put_photo(key, content.clone()).await.unwrap();

        assert!(store.get_photo(key).await.unwrap() == Some(content));
    })
    .await;
}

#[tokio::test]
async fn put_replaces_the_photo() {
    run_with_each_store(async |create_store| {
        let (store, key) = (create_store(), generate_key());
        store.put_photo(key, "first".into()).await.unwrap();

        store.put_photo(key, "second".into()).await.unwrap();

        assert_eq!(store.get_photo(key).await.unwrap(), Some("second".into()));
    })
    .await;
}

#[tokio::test]
async fn get_returns_none_for_the_same_photo_id_of_another_user() {
    run_with_each_store(async |create_store| {
        let (store, key) = (create_store(), generate_key());
        store.put_photo(key, JPEG.into()).await.unwrap();

        let other_key = PhotoKey {
            user_id: Uuid::new_v4(),
            ..key
        };

        assert_eq!(store.get_photo(other_key).await.unwrap(), None);
    })
    .await;
}

#[tokio::test]
async fn delete_succeeds_for_a_missing_photo() {
    run_with_each_store(async |create_store| {
        assert!(create_store().delete_photo(generate_key()).await.is_ok());
    })
    .await;
}

#[sqlx::test]
async fn account_deletion_removes_an_uploaded_photo(pool: PgPool) {
    run_with_each_store(async |create_store| {
        let app = TestApp::start_with(pool.clone(), |_, services| {
            services.photo_store = create_store()
        })
        .await;
        let client = app
            .anonymous
            .with_session(&app.anonymous.register(EMAIL).await);
        client.set_premium_expiry(chrono::TimeDelta::days(1)).await;
        let user_id = serde_json::from_value(client.get_user().await["id"].take()).unwrap();
        let key = PhotoKey {
            user_id,
            ..generate_key()
        };
        client
            .put_bytes(&format!("/photos/{}", key.photo_id), JPEG)
            .await;
        assert_eq!(
            create_store().get_photo(key).await.unwrap(),
            Some(JPEG.into())
        );

        client.post_empty("/me/deletion").await;
        app.run_maintenance().await;

        assert_eq!(create_store().get_photo(key).await.unwrap(), None);
    })
    .await;
}
