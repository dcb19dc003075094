mod downloads;
mod photos;
mod storage;
mod videos;

use crate::support::*;

struct StoredMedia {
    item: Value,
    file: Vec<u8>,
    thumbnail: Vec<u8>,
}

/// Uploads `bytes` to a new session, and downloads what the server stored.
async fn store_and_download(bytes: Vec<u8>) -> StoredMedia {
    let app = TestApp::spawn().await;
    let player = app.create_team().await.add_player().await;
    let item = player.upload_media(player.log_reps(25).await, bytes).await.into_json();
    let file = player.get(get_text(&item, "url")).await.into_bytes().into();
    let thumbnail = player.get(get_text(&item, "thumbnailUrl")).await.into_bytes().into();
    StoredMedia { item, file, thumbnail }
}

/// Asserts a 422 that names `expected_cause`, an unchanged session, and an empty media store.
async fn assert_rejected(bytes: Vec<u8>, expected_code: &str, expected_cause: &str) {
    let app = TestApp::spawn().await;
    let player = app.create_team().await.add_player().await;
    let session_id = player.log_reps(25).await;
    let session = player.get_json(format!("/sessions/{session_id}")).await;

    let response = player.upload_media(session_id, bytes).await;

    response.assert_error(422, expected_code);
    response.assert_text_contains(expected_cause);
    assert_eq!(player.get_json(format!("/sessions/{session_id}")).await, session);
    assert!(app.list_media_files().is_empty());
}

#[tokio::test]
async fn empty_file_is_rejected() {
    assert_rejected(Vec::new(), "media_empty", "empty").await;
}

#[tokio::test]
async fn type_is_detected_from_the_bytes_and_not_the_name() {
    assert_rejected(b"<html><body>A page</body></html>".into(), "media_unsupported", "text/html")
        .await;
}
