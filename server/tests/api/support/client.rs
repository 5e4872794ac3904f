use chrono::{TimeDelta, Utc};
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use url::Url;

use super::{PASSWORD, TestResponse, build_change, build_share};

#[derive(Clone)]
pub struct ApiClient {
    pub base_url: Url,
    pub token: Option<String>,
    http_client: reqwest::Client,
}

impl ApiClient {
    pub fn new(base_url: Url) -> Self {
        // Loading the system's root certificates is slow, and the tests use plain HTTP.
        let http_client = reqwest::Client::builder()
            .no_proxy()
            .tls_certs_only([])
            .build()
            .unwrap();
        Self {
            base_url,
            token: None,
            http_client,
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self {
            token: Some(token.into()),
            ..self.clone()
        }
    }

    #[track_caller]
    pub fn with_session(&self, response: &TestResponse) -> Self {
        let session = response.json();
        self.with_token(
            session["token"]
                .as_str()
                .unwrap_or_else(|| panic!("expected a session, received {session}")),
        )
    }

    /// Returns a client with the same token for the instance that `other` uses.
    pub fn with_server_of(&self, other: &Self) -> Self {
        Self {
            token: self.token.clone(),
            ..other.clone()
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http_client
            .request(method, self.base_url.join(path).unwrap());
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn get_with_header(&self, path: &str, name: &str, value: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::GET, path).header(name, value)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn post_empty(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::POST, path)).await
    }

    /// Sends text that `Value` cannot represent.
    pub async fn post_raw_json(&self, path: &str, body: String) -> TestResponse {
        let request = self
            .build_request(Method::POST, path)
            .header("content-type", "application/json");
        TestResponse::receive(request.body(body)).await
    }

    pub async fn post_form(&self, path: &str, name: &str, value: &str) -> TestResponse {
        TestResponse::receive(
            self.build_request(Method::POST, path)
                .form(&[(name, value)]),
        )
        .await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn put_bytes(&self, path: &str, body: &[u8]) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PUT, path).body(body.to_vec())).await
    }

    pub async fn register(&self, email: &str) -> TestResponse {
        self.post(
            "/auth/register",
            json!({"email": email, "password": PASSWORD}),
        )
        .await
    }

    pub async fn log_in(&self, email: &str, password: &str) -> TestResponse {
        self.post("/auth/login", json!({"email": email, "password": password}))
            .await
    }

    pub async fn redeem_token(&self, email: &str, token: &str) -> TestResponse {
        self.post(
            "/auth/magic/redeem",
            json!({"email": email, "token": token}),
        )
        .await
    }

    pub async fn get_user(&self) -> Value {
        self.get("/me").await.assert_status(200).json()
    }

    pub async fn push_changes(&self, changes: &[Value]) -> Vec<Value> {
        let response = self.post("/sync", json!({"changes": changes})).await;
        serde_json::from_value(response.assert_status(200).json()["results"].take()).unwrap()
    }

    pub async fn push_change(&self, change: &Value) -> Value {
        self.push_changes(std::slice::from_ref(change))
            .await
            .remove(0)
    }

    /// Pushes a new list named "Original" and returns its record.
    pub async fn create_record(&self) -> Value {
        self.push_change(&build_change(json!({}))).await["record"].take()
    }

    /// Returns `body.name` of all records, in revision order.
    pub async fn pull_names(&self) -> Vec<Value> {
        let records = self.pull_records().await;
        records
            .iter()
            .map(|record| record["body"]["name"].clone())
            .collect()
    }

    /// Returns the records of all pages.
    pub async fn pull_records(&self) -> Vec<Value> {
        let mut records = Vec::new();
        let mut page = json!({"cursor": 0, "hasMore": true});
        while page["hasMore"] == true {
            page = self
                .get(&format!("/sync?since={}", page["cursor"]))
                .await
                .assert_status(200)
                .json();
            records.append(page["records"].as_array_mut().unwrap());
        }
        records
    }

    /// Shares the fixture list with `overrides` applied, and returns the page's URL.
    pub async fn share_list(&self, overrides: Value) -> String {
        let response = self.post("/shares", build_share(overrides)).await;
        response.assert_status(200).json()["url"]
            .as_str()
            .unwrap()
            .to_owned()
    }

    pub async fn submit_purchase(&self, store: &str, purchase_token: &str) -> TestResponse {
        self.post(
            "/me/entitlement",
            json!({"store": store, "purchaseToken": purchase_token}),
        )
        .await
    }

    /// Makes the user's fake subscription expire at `offset` from now, which can be negative.
    pub async fn set_premium_expiry(&self, offset: TimeDelta) {
        let user = self.get_user().await;
        let expires_at = (Utc::now() + offset).timestamp_millis();
        let purchase_token = format!(
            "fake-purchase:{}:{expires_at}",
            user["id"].as_str().unwrap()
        );
        self.submit_purchase("appStore", &purchase_token)
            .await
            .assert_status(200);
    }
}
