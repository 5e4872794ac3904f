use std::{
    collections::VecDeque,
    io,
    sync::{Arc, Mutex},
};

use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::TcpStream,
};

use super::{bind_loopback, wait_until};

/// A minimal SMTP server on loopback.
#[derive(Clone)]
pub struct SmtpServer {
    pub url: String,
    rejections: Arc<Mutex<VecDeque<u16>>>,
    messages: Arc<Mutex<Vec<String>>>,
}

impl SmtpServer {
    /// Rejects one recipient with each of `rejection_codes`, and accepts the rest.
    pub async fn start(rejection_codes: &[u16]) -> Self {
        let (listener, url) = bind_loopback().await;
        let server = Self {
            url: format!("smtp://{}", url.authority()),
            rejections: Arc::new(Mutex::new(rejection_codes.to_vec().into())),
            messages: Arc::default(),
        };
        let acceptor = server.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(acceptor.clone().handle_connection(stream));
            }
        });
        server
    }

    pub async fn wait_for_message(&self) -> String {
        wait_until(async || self.count_messages() > 0).await;
        self.messages.lock().unwrap()[0].clone()
    }

    pub fn count_messages(&self) -> usize {
        self.messages.lock().unwrap().len()
    }

    async fn handle_connection(self, stream: TcpStream) -> io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 ready\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            if command == "DATA" {
                writer.write_all(b"354 continue\r\n").await?;
                let mut message_lines = Vec::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    message_lines.push(line);
                }
                self.messages.lock().unwrap().push(message_lines.join("\n"));
            }
            writer
                .write_all(self.build_reply(&command).as_bytes())
                .await?;
        }
        Ok(())
    }

    fn build_reply(&self, command: &str) -> String {
        if let Some(recipient) = command.strip_prefix("RCPT TO:")
            && let Some(code) = self.rejections.lock().unwrap().pop_front()
        {
            return format!("{code} {recipient} rejected\r\n");
        }
        "250 ok\r\n".into()
    }
}
