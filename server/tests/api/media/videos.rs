use super::{assert_rejected, store_and_download};
use crate::support::*;

#[tokio::test]
async fn video_has_a_duration_a_poster_and_an_mp4_url() {
    let stored = store_and_download(create_video(1.0, &["-f", "mov"])).await;

    assert_eq!(stored.item["durationSec"], 1.0);
    assert!(get_text(&stored.item, "url").ends_with(".mp4"));
    assert_eq!(image::load_from_memory(&stored.thumbnail).unwrap().width(), 480);
}

#[tokio::test]
async fn location_is_removed() {
    let video = create_video(1.0, &["-metadata", "location=+41.8781-087.6298/"]);
    assert!(probe_video(&video)["format"]["tags"]["location"].is_string());

    let stored = store_and_download(video).await;

    let tags = &probe_video(&stored.file)["format"]["tags"];
    assert!(tags.is_object() && tags["location"].is_null(), "{tags}");
}

#[tokio::test]
async fn rotation_is_kept_and_applied_to_the_poster() {
    let mut video = create_video(0.5, &[]);
    let matrix_offset = video.windows(4).position(|name| name == b"tkhd").unwrap() + 44;
    let quarter_turn = [0, 1 << 16, 0, -1 << 16, 0].map(i32::to_be_bytes).concat();
    video[matrix_offset..][..quarter_turn.len()].copy_from_slice(&quarter_turn);

    let stored = store_and_download(video).await;

    assert_eq!(probe_video(&stored.file)["streams"][0]["side_data_list"][0]["rotation"], -90);
    assert_eq!(image::load_from_memory(&stored.thumbnail).unwrap().height(), 480);
}

#[tokio::test]
async fn hevc_is_stored_with_the_tag_that_ios_plays() {
    let arguments = ["-c:v", "libx265", "-x265-params", "log-level=none", "-tag:v", "hev1"];

    let stored = store_and_download(create_video(0.5, &arguments)).await;

    assert_eq!(probe_video(&stored.file)["streams"][0]["codec_tag_string"], "hvc1");
}

#[tokio::test]
async fn video_within_the_tolerance_is_accepted() {
    assert_eq!(store_and_download(create_video(60.5, &[])).await.item["durationSec"], 60.5);
}

#[tokio::test]
async fn video_of_62_seconds_is_rejected() {
    assert_rejected(create_video(62.0, &[]), "video_too_long", "60 s").await;
}

#[tokio::test]
async fn fragmented_video_of_62_seconds_is_rejected() {
    let video = create_video(62.0, &["-movflags", "frag_keyframe+empty_moov"]);

    assert_rejected(video, "video_too_long", "60 s").await;
}

#[tokio::test]
async fn video_over_250_mib_is_rejected() {
    let mut video = vec![0; 250 * 1024 * 1024 + 1];
    let header = create_video(0.2, &[]);
    video[..header.len()].copy_from_slice(&header);

    assert_rejected(video, "video_too_large", "250 MiB").await;
}

#[tokio::test]
async fn truncated_video_is_rejected() {
    let mut video = create_video(10.0, &[]);
    video.truncate(video.len() * 3 / 4);

    assert_rejected(video, "media_damaged", "truncated").await;
}

#[tokio::test]
async fn other_codecs_are_rejected() {
    assert_rejected(create_video(1.0, &["-c:v", "mpeg4"]), "media_unsupported", "mpeg4").await;
}

#[tokio::test]
async fn without_ffmpeg_only_videos_are_unavailable() {
    let app = TestApp::spawn_with_settings(&[("FFMPEG_PATH", "/nonexistent/ffmpeg")]).await;
    let player = app.create_team().await.add_player().await;
    let session_id = player.log_reps(25).await;

    player
        .upload_media(session_id, create_video(0.2, &[]))
        .await
        .assert_error(503, "video_unavailable");
    player.upload_media(session_id, create_photo()).await.assert_status_success();
}
