//! An in-process SMTP server that records what it receives.

use std::sync::{Arc, Mutex};

use mail_parser::MessageParser;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

#[derive(Clone, Debug)]
pub struct ReceivedMail {
    recipient: String,
    pub subject: String,
    pub text: String,
    pub html: String,
    pub unsubscribe_header: Option<String>,
}

#[derive(Default)]
struct SinkState {
    mails: Vec<ReceivedMail>,
    is_down: bool,
    rejects_recipients: bool,
}

pub struct SmtpSink {
    pub url: String,
    state: Arc<Mutex<SinkState>>,
}

impl SmtpSink {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let sink = Self { url, state: Arc::default() };
        let state = sink.state.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, state.clone()));
            }
        });
        sink
    }

    /// While it is down, the server closes each connection at its next command.
    pub fn set_down(&self, is_down: bool) {
        self.state.lock().unwrap().is_down = is_down;
    }

    pub fn reject_recipients(&self) {
        self.state.lock().unwrap().rejects_recipients = true;
    }

    pub fn list_mails(&self, recipient: &str) -> Vec<ReceivedMail> {
        let state = self.state.lock().unwrap();
        state.mails.iter().filter(|mail| mail.recipient == recipient).cloned().collect()
    }

    pub fn get_last_mail(&self, recipient: &str) -> ReceivedMail {
        self.list_mails(recipient).pop().unwrap_or_else(|| panic!("no mail to {recipient}"))
    }
}

async fn serve_connection(stream: TcpStream, state: Arc<Mutex<SinkState>>) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 localhost\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command == "QUIT" || state.lock().unwrap().is_down {
            break;
        }
        if command == "DATA" {
            writer.write_all(b"354 Send the message\r\n").await?;
            let mut message = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message += line.strip_prefix('.').unwrap_or(&line);
                message += "\r\n";
            }
            state.lock().unwrap().mails.push(parse_mail(&message));
        }
        let is_rejected = command.starts_with("RCPT") && state.lock().unwrap().rejects_recipients;
        let reply = if is_rejected { "550 No such mailbox\r\n" } else { "250 OK\r\n" };
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}

fn parse_mail(source: &str) -> ReceivedMail {
    let message = MessageParser::default().parse(source).unwrap();
    ReceivedMail {
        recipient: message.to().unwrap().first().unwrap().address().unwrap().into(),
        subject: message.subject().unwrap().into(),
        text: message.body_text(0).unwrap().into(),
        html: message.body_html(0).unwrap().into(),
        unsubscribe_header: message.header_raw("List-Unsubscribe").map(|value| value.trim().into()),
    }
}
