use std::time::Duration;

use axum_test::{TestWebSocket, WsMessage};
use cagework_server::infrastructure::event_bus::start_event_listener;

use super::*;

/// Ends a test whose expected message never arrives.
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(20);

pub struct EventSocket(TestWebSocket);

impl TestApp {
    /// Sends the credentials of `client`, and does not wait for the answer.
    pub async fn connect_socket(&self, client: &Client) -> EventSocket {
        let start_listener = || start_event_listener(self.state.clone());
        self.event_listener.get_or_try_init(start_listener).await.unwrap();
        let response = self.anonymous.server.get_websocket("/events").await;
        let mut socket = response.into_websocket().await;
        socket
            .send_json(&json!({ "token": client.token, "membershipId": client.membership_id }))
            .await;
        EventSocket(socket)
    }

    pub async fn subscribe_to_events(&self, client: &Client) -> EventSocket {
        let mut socket = self.connect_socket(client).await;
        assert_eq!(socket.receive_event().await, json!({ "type": "ready" }));
        socket
    }
}

impl EventSocket {
    /// Returns the next event, or the code with which the server closed the socket.
    pub async fn receive_message(&mut self) -> Result<Value, u16> {
        loop {
            match tokio::time::timeout(RECEIVE_TIMEOUT, self.0.receive_message()).await.unwrap() {
                WsMessage::Text(text) => return Ok(serde_json::from_str(&text).unwrap()),
                WsMessage::Close(Some(frame)) => return Err(frame.code.into()),
                WsMessage::Ping(_) => {}
                message => panic!("unexpected message {message:?}"),
            }
        }
    }

    pub async fn receive_event(&mut self) -> Value {
        self.receive_message().await.unwrap()
    }
}
