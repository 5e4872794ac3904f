//! Carries change notifications between instances through PostgreSQL's `NOTIFY`.

use std::{
    collections::HashMap,
    convert::Infallible,
    sync::{Arc, Mutex, MutexGuard, PoisonError},
    time::Duration,
};

use sqlx::{
    PgConnection,
    postgres::{PgListener, PgNotification},
};
use tokio::{
    sync::watch,
    time::{sleep, timeout},
};
use uuid::Uuid;

use crate::AppState;

const CHANNEL: &str = "user_changed";
const RECONNECT_DELAY: Duration = Duration::from_millis(500);
const PROBE_INTERVAL: Duration = Duration::from_secs(30);
const PROBE_TIMEOUT: Duration = Duration::from_secs(10);

/// Wakes the user's sockets on every instance when `transaction` commits.
pub async fn notify_user(transaction: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("SELECT pg_notify($1, $2)", CHANNEL, user_id.to_string())
        .execute(transaction)
        .await?;
    Ok(())
}

/// Forwards notifications to this instance's sockets until shutdown.
pub async fn run_listener(state: AppState) {
    let listen_repeatedly = async {
        loop {
            let Err(error) = forward_notifications(&state).await;
            tracing::warn!(%error, "notification listener disconnected");
            sleep(RECONNECT_DELAY).await;
        }
    };
    state.shutdown.run_until_cancelled(listen_repeatedly).await;
}

/// Notifications sent without a connection are lost, so every new connection wakes all sockets.
async fn forward_notifications(state: &AppState) -> anyhow::Result<Infallible> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    listener.listen(CHANNEL).await?;
    loop {
        state.change_hub.wake_all();
        while let Some(notification) = receive_notification(&mut listener).await? {
            state.change_hub.wake_user(notification.payload().parse()?);
        }
    }
}

/// Returns `None` after the listener has reconnected, which `PgListener::recv` would hide. A
/// connection can also die without being closed, so an idle one is probed.
async fn receive_notification(listener: &mut PgListener) -> anyhow::Result<Option<PgNotification>> {
    loop {
        if let Ok(result) = timeout(PROBE_INTERVAL, listener.try_recv()).await {
            return Ok(result?);
        }
        timeout(
            PROBE_TIMEOUT,
            sqlx::query("SELECT 1").execute(&mut *listener),
        )
        .await??;
    }
}

/// The users that have a socket on this instance.
#[derive(Clone, Default)]
pub struct ChangeHub {
    senders: Arc<Mutex<HashMap<Uuid, watch::Sender<()>>>>,
}

impl ChangeHub {
    pub fn subscribe(&self, user_id: Uuid) -> Subscription {
        let receiver = self.lock_senders().entry(user_id).or_default().subscribe();
        Subscription {
            receiver,
            _cleanup: SenderCleanup {
                hub: self.clone(),
                user_id,
            },
        }
    }

    fn wake_user(&self, user_id: Uuid) {
        if let Some(sender) = self.lock_senders().get(&user_id) {
            sender.send_replace(());
        }
    }

    fn wake_all(&self) {
        for sender in self.lock_senders().values() {
            sender.send_replace(());
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, watch::Sender<()>>> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

pub struct Subscription {
    // Fields are dropped in order, so the cleanup no longer counts this receiver.
    receiver: watch::Receiver<()>,
    _cleanup: SenderCleanup,
}

impl Subscription {
    /// Completes once for any number of notifications since the previous call.
    pub async fn wait_for_change(&mut self) {
        self.receiver
            .changed()
            .await
            .expect("the hub keeps a sender while it has receivers");
    }
}

/// Removes a user's sender from the hub with its last receiver.
struct SenderCleanup {
    hub: ChangeHub,
    user_id: Uuid,
}

impl Drop for SenderCleanup {
    fn drop(&mut self) {
        let mut senders = self.hub.lock_senders();
        if senders
            .get(&self.user_id)
            .is_some_and(watch::Sender::is_closed)
        {
            senders.remove(&self.user_id);
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn dropping_the_last_subscription_removes_the_user() {
        let hub = ChangeHub::default();

        drop(hub.subscribe(Uuid::nil()));

        assert!(hub.lock_senders().is_empty());
    }

    #[test]
    fn dropping_one_subscription_keeps_the_other_subscribed() {
        let hub = ChangeHub::default();
        let subscription = hub.subscribe(Uuid::nil());
        drop(hub.subscribe(Uuid::nil()));

        hub.wake_user(Uuid::nil());

        assert!(subscription.receiver.has_changed().unwrap());
    }
}
