use std::time::Duration;

use anyhow::{Context, anyhow};
use lettre::message::header::{HeaderName, HeaderValue};
use lettre::message::{Mailbox, MultiPart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use url::Url;

/// Shorter than the app's 15-second timeout, so that sign-in can report a mail failure.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

pub struct Mail {
    pub recipient: String,
    pub subject: String,
    pub text: String,
    pub html: String,
    pub unsubscribe_url: Option<String>,
}

#[derive(Debug, thiserror::Error)]
pub enum MailError {
    #[error("mail was rejected permanently: {0}")]
    Permanent(anyhow::Error),
    #[error("mail could not be sent: {0}")]
    Transient(anyhow::Error),
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(smtp_url: &Url, sender: Mailbox) -> anyhow::Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url.as_str())
            .context("SMTP_URL is invalid")?;
        Ok(Self { transport: builder.build(), sender })
    }

    pub async fn send_mail(&self, mail: Mail) -> Result<(), MailError> {
        let message = self.build_message(mail).map_err(MailError::Permanent)?;
        match tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await {
            Ok(Ok(_)) => Ok(()),
            Ok(Err(error)) if is_mailbox_rejection(&error) => {
                Err(MailError::Permanent(error.into()))
            }
            Ok(Err(error)) => Err(MailError::Transient(error.into())),
            Err(_) => Err(MailError::Transient(anyhow!("no SMTP response in {SEND_TIMEOUT:?}"))),
        }
    }

    fn build_message(&self, mail: Mail) -> anyhow::Result<Message> {
        let mut builder = Message::builder()
            .message_id(None)
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.recipient.parse()?))
            .subject(mail.subject.replace(char::is_control, " "));
        if let Some(url) = mail.unsubscribe_url {
            builder = builder
                .raw_header(create_header("List-Unsubscribe", format!("<{url}>")))
                .raw_header(create_header(
                    "List-Unsubscribe-Post",
                    "List-Unsubscribe=One-Click".into(),
                ));
        }
        Ok(builder.multipart(MultiPart::alternative_plain_html(mail.text, mail.html))?)
    }
}

/// Other 5xx replies, such as 535 for wrong credentials, end when the operator corrects a setting.
fn is_mailbox_rejection(error: &lettre::transport::smtp::Error) -> bool {
    error.status().is_some_and(|code| (550..=559).contains(&u16::from(code)))
}

fn create_header(name: &'static str, value: String) -> HeaderValue {
    HeaderValue::new(HeaderName::new_from_ascii_str(name), value)
}
