use crate::support::*;

/// Returns a stored video, and the response to a request for `range` of it.
async fn download_range(range: &str) -> (Vec<u8>, TestResponse) {
    let app = TestApp::spawn().await;
    let player = app.create_team().await.add_player().await;
    let item =
        player.upload_media(player.log_reps(25).await, create_video(0.2, &[])).await.into_json();
    let url = get_text(&item, "url");
    (player.get(url).await.into_bytes().into(), player.get(url).add_header("range", range).await)
}

#[tokio::test]
async fn first_two_bytes_are_served_as_ios_requires() {
    let (file, response) = download_range("bytes=0-1").await;

    assert_eq!(response.status_code(), 206);
    response.assert_header("content-type", "video/mp4");
    response.assert_header("content-range", format!("bytes 0-1/{}", file.len()));
    assert_eq!(response.into_bytes(), file[..2]);
}

#[tokio::test]
async fn suffix_range_is_the_end_of_the_file() {
    let (file, response) = download_range("bytes=-10").await;

    assert_eq!(response.into_bytes(), file[file.len() - 10..]);
}

#[tokio::test]
async fn range_that_ends_past_the_file_is_shortened() {
    let (file, response) = download_range("bytes=100-99999999").await;

    assert_eq!(response.into_bytes(), file[100..]);
}

#[tokio::test]
async fn range_that_starts_past_the_file_is_not_satisfiable() {
    let (_, response) = download_range("bytes=99999999-").await;

    response.assert_error(416, "range_not_satisfiable");
}

#[tokio::test]
async fn unlinked_parent_gets_the_thumbnail_only() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;

    let item = teammate.upload_media(teammate.log_reps(25).await, create_photo()).await.into_json();

    parent.get(get_text(&item, "thumbnailUrl")).await.assert_status_ok();
    parent.get(get_text(&item, "url")).await.assert_error(403, "access_denied");
}

#[tokio::test]
async fn video_of_an_unshared_drill_is_for_coaches_only() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let drill_id = coach.create_resource("/drills", build_drill(json!({ "shared": false }))).await;
    let path = format!("/drills/{drill_id}/video");

    let item = coach.upload_file(path, Uuid::new_v4(), create_video(0.2, &[])).await.into_json();

    for field in ["url", "thumbnailUrl"] {
        coach.get(get_text(&item, field)).await.assert_status_ok();
        player.get(get_text(&item, field)).await.assert_error(403, "access_denied");
    }
}
