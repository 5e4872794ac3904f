use futures_util::{SinkExt, StreamExt};
use tokio::net::TcpStream;
use tokio_tungstenite::{
    MaybeTlsStream, WebSocketStream, connect_async,
    tungstenite::{self, ClientRequestBuilder, Message},
};

use super::{ApiClient, wait_for};

pub struct LiveSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl LiveSocket {
    pub async fn connect(client: &ApiClient) -> Result<Self, tungstenite::Error> {
        let uri = format!("ws://{}/live", client.base_url.authority());
        let mut request = ClientRequestBuilder::new(uri.parse().unwrap());
        if let Some(token) = &client.token {
            request = request.with_sub_protocol("bearer").with_sub_protocol(token);
        }
        Ok(Self(connect_async(request).await?.0))
    }

    pub async fn assert_changed(&mut self) {
        assert_eq!(
            self.receive_message().await,
            Message::text(r#"{"type":"changed"}"#)
        );
    }

    /// Asserts that the reply to a ping is the next message.
    pub async fn assert_no_message(&mut self) {
        self.0.send(Message::Ping("".into())).await.unwrap();
        assert_eq!(self.receive_message().await, Message::Pong("".into()));
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        loop {
            if let Message::Close(frame) = self.receive_message().await {
                return frame.unwrap().code.into();
            }
        }
    }

    async fn receive_message(&mut self) -> Message {
        wait_for(self.0.next()).await.unwrap().unwrap()
    }
}
