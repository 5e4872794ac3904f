use axum::body::Bytes;
use reqwest::{RequestBuilder, header::HeaderMap};
use serde_json::Value;

pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl TestResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        Self {
            status: response.status().as_u16(),
            headers: response.headers().clone(),
            body: response.bytes().await.unwrap(),
        }
    }

    pub fn text(&self) -> &str {
        str::from_utf8(&self.body).unwrap()
    }

    #[track_caller]
    pub fn json(&self) -> Value {
        serde_json::from_slice(&self.body).unwrap()
    }

    #[track_caller]
    pub fn assert_status(&self, expected_status: u16) -> &Self {
        assert_eq!(self.status, expected_status, "body: {:?}", self.body);
        self
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        let body = self.assert_status(expected_status).json();
        assert_eq!(body["code"], expected_code);
        assert!(body["message"].is_string());
    }
}
