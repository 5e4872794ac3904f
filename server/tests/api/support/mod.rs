mod app;
mod client;
#[path = "../../../dev/directory_photo_store.rs"]
mod directory_photo_store;
#[path = "../../../dev/fake_purchase_verifier.rs"]
mod fake_purchase_verifier;
mod fixtures;
mod mailbox;
mod process;
mod response;
mod smtp_server;
mod socket;

use std::time::Duration;

use axum::Router;
use tokio::{
    net::TcpListener,
    time::{sleep, timeout},
};
use url::Url;

pub use app::TestApp;
pub use client::ApiClient;
pub use directory_photo_store::DirectoryPhotoStore;
pub use fixtures::*;
pub use process::{ServerProcess, build_command};
pub use response::TestResponse;
pub use smtp_server::SmtpServer;
pub use socket::LiveSocket;

/// Bounds every wait, so that a broken test fails instead of hanging.
const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

pub async fn wait_for<T>(future: impl Future<Output = T>) -> T {
    timeout(WAIT_TIMEOUT, future).await.expect("timed out")
}

pub async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    wait_for(async {
        while !condition().await {
            sleep(POLL_INTERVAL).await;
        }
    })
    .await;
}

async fn bind_loopback() -> (TcpListener, Url) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("http://{}", listener.local_addr().unwrap());
    (listener, url.parse().unwrap())
}

/// Serves `router` on loopback until the test ends.
pub async fn start_mock_server(router: Router) -> Url {
    let (listener, url) = bind_loopback().await;
    tokio::spawn(axum::serve(listener, router).into_future());
    url
}
