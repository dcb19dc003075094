use std::fs::File;
use std::time::{Duration, SystemTime};

use cagework_server::jobs::abandoned_files::delete_abandoned_files;
use url::Url;

use crate::support::*;

/// The full file and its thumbnail.
const FILES_PER_ITEM: usize = 2;

async fn create_upload_path(player: &Member<'_>) -> String {
    format!("/sessions/{}/media", player.log_reps(25).await)
}

#[tokio::test]
async fn concurrent_uploads_stop_at_five_items() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let session_id = player.log_reps(25).await;

    let responses = join_all((0..8).map(|_| player.upload_media(session_id, create_photo()))).await;

    assert_eq!(count_status(&responses, 201), 5);
    for response in responses.iter().filter(|response| response.status_code() != 201) {
        response.assert_error(422, "media_limit_reached");
    }
    assert_eq!(app.list_media_files().len(), 5 * FILES_PER_ITEM);
}

#[tokio::test]
async fn concurrent_repeats_store_one_item() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let (path, id) = (create_upload_path(&player).await, Uuid::new_v4());

    let responses = join_all((0..4).map(|_| player.upload_file(&path, id, create_photo()))).await;

    assert_eq!([count_status(&responses, 201), count_status(&responses, 200)], [1, 3]);
    assert_eq!(app.list_media_files().len(), FILES_PER_ITEM);
}

#[tokio::test]
async fn deleted_item_loses_its_files_and_cannot_be_uploaded_again() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let (path, id) = (create_upload_path(&player).await, Uuid::new_v4());
    player.upload_file(&path, id, create_photo()).await.assert_status_success();

    player.delete(format!("{path}/{id}")).await.assert_status_no_content();
    app.run_due_jobs().await;

    player.upload_file(&path, id, create_photo()).await.assert_error(410, "media_deleted");
    assert!(app.list_media_files().is_empty());
}

#[tokio::test]
async fn repeated_delete_succeeds() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let path = format!("{}/{}", create_upload_path(&player).await, Uuid::new_v4());
    player.delete(&path).await.assert_status_no_content();

    player.delete(&path).await.assert_status_no_content();
}

#[tokio::test]
async fn deleting_a_session_deletes_its_files() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let session_id = player.log_reps(25).await;
    player.upload_media(session_id, create_photo()).await.assert_status_success();

    player.delete_session(session_id).await;
    app.run_due_jobs().await;

    assert!(app.list_media_files().is_empty());
}

#[tokio::test]
async fn replacing_a_drill_video_deletes_the_previous_files() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let path =
        format!("/drills/{}/video", coach.create_resource("/drills", build_drill(json!({}))).await);

    for _ in 0..2 {
        coach
            .upload_file(&path, Uuid::new_v4(), create_video(0.2, &[]))
            .await
            .assert_status_success();
    }
    app.run_due_jobs().await;

    assert_eq!(app.list_media_files().len(), FILES_PER_ITEM);
}

#[tokio::test]
async fn orphaned_file_is_deleted_after_a_day() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    player.upload_media(player.log_reps(25).await, create_photo()).await.assert_status_success();
    let orphan_path = app.media_directory.path().join(format!("thumbnails/{}", Uuid::new_v4()));
    File::create(&orphan_path).unwrap();
    for path in app.list_media_files() {
        File::open(path).unwrap().set_modified(app.now().into()).unwrap();
    }

    app.run_scheduled_task(ScheduledTask::DeleteOrphanedFiles).await;
    assert!(orphan_path.exists());
    app.advance_time(TimeDelta::hours(25));
    app.run_scheduled_task(ScheduledTask::DeleteOrphanedFiles).await;

    assert!(!orphan_path.exists());
    assert_eq!(app.list_media_files().len(), FILES_PER_ITEM);
}

/// Returns whether a file of `age` in the store survives the deletion of abandoned files.
async fn is_kept_by_deletion(file_name: String, age: Duration) -> bool {
    let directory = tempfile::tempdir().unwrap();
    std::fs::create_dir(directory.path().join("full")).unwrap();
    let path = directory.path().join("full").join(file_name);
    File::create(&path).unwrap().set_modified(SystemTime::now() - age).unwrap();

    delete_abandoned_files(&Url::from_file_path(directory.path()).unwrap()).await;

    path.exists()
}

#[tokio::test]
async fn partial_file_of_a_killed_server_is_deleted() {
    assert!(!is_kept_by_deletion(format!("{}#1", Uuid::new_v4()), Duration::from_mins(61)).await);
}

#[tokio::test]
async fn partial_file_of_a_running_upload_is_kept() {
    assert!(is_kept_by_deletion(format!("{}#1", Uuid::new_v4()), Duration::from_mins(30)).await);
}

#[tokio::test]
async fn complete_file_is_not_abandoned() {
    assert!(is_kept_by_deletion(Uuid::new_v4().to_string(), Duration::from_mins(61)).await);
}
