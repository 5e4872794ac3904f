//! Runs the HTTP server and its background tasks, and shuts them down.

use std::{io, net::SocketAddr, time::Duration};

use axum::{Router, serve::ListenerExt};
use tokio::{net::TcpListener, time::timeout};

use crate::{AppState, jobs, live};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

/// Serves requests and runs jobs until `termination` completes. It then stops accepting
/// connections, closes the WebSockets and waits for running requests and jobs.
pub async fn serve(
    listener: TcpListener,
    router: Router,
    state: AppState,
    termination: impl Future<Output = ()>,
) -> io::Result<()> {
    tracing::info!(address = %listener.local_addr()?, "listening");
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    let service = router.into_make_service_with_connect_info::<SocketAddr>();
    let http_server = axum::serve(listener, service)
        .with_graceful_shutdown(state.shutdown.clone().cancelled_owned());

    state.tasks.spawn(http_server.into_future());
    state.tasks.spawn(live::run_listener(state.clone()));
    jobs::spawn_workers(&state);

    termination.await;
    tracing::info!("shutting down");
    state.shutdown.cancel();
    state.tasks.close();
    match timeout(SHUTDOWN_TIMEOUT, state.tasks.wait()).await {
        Ok(()) => state.pool.close().await,
        Err(_) => tracing::warn!(task_count = state.tasks.len(), "shutdown timed out"),
    }
    Ok(())
}

/// Installs the signal handlers, and returns a future that completes on SIGINT or SIGTERM.
#[cfg(unix)]
pub fn listen_for_termination() -> io::Result<impl Future<Output = ()>> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    })
}

/// Installs the signal handler, and returns a future that completes on Ctrl+C.
#[cfg(windows)]
pub fn listen_for_termination() -> io::Result<impl Future<Output = ()>> {
    let mut interrupt = tokio::signal::windows::ctrl_c()?;
    Ok(async move {
        interrupt.recv().await;
    })
}
