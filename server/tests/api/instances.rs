//! Two servers on one database behave as one.

use cagework_server::infrastructure::database::{connect_database, migrate_database};

use crate::support::*;
use crate::weekly_digest::{DIGEST_TIME, send_digests_at};

#[tokio::test]
async fn instances_migrate_an_empty_database_together() {
    let database = TestDatabase::create_empty();
    let migrate =
        async || migrate_database(&connect_database(&database.url(), 2).await.unwrap()).await;

    assert_eq!(tokio::join!(migrate(), migrate()), (Ok(()), Ok(())));
}

#[tokio::test]
async fn token_and_media_of_one_instance_work_on_the_other() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let item = player.upload_media(player.log_reps(25).await, create_photo()).await.into_json();

    let second_app = app.spawn_second_instance().await;

    player.with_instance(&second_app).get(get_text(&item, "url")).await.assert_status_ok();
}

#[tokio::test]
async fn rate_limits_are_shared() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let second_app = app.spawn_second_instance().await;
    for _ in 0..5 {
        app.request_sign_in_code(&player.email).await;
    }

    let response = second_app.anonymous.post("/auth/code", json!({ "email": player.email })).await;

    response.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn events_reach_the_sockets_of_the_other_instance() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let second_app = app.spawn_second_instance().await;
    let mut socket = second_app.subscribe_to_events(&teammate).await;

    let session_id = player.log_reps(25).await;

    assert_eq!(socket.receive_event().await["sessionId"], json!(session_id));
}

#[tokio::test]
async fn each_digest_is_queued_and_mailed_once() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coaches = join_all((0..6).map(|_| team.add_coach())).await;
    let second_app = app.spawn_second_instance().await;

    tokio::join!(send_digests_at(&app, DIGEST_TIME), send_digests_at(&second_app, DIGEST_TIME));

    for coach in coaches {
        assert_eq!(app.smtp.list_mails(&coach.email).len(), 1);
    }
}

#[tokio::test]
async fn each_queued_job_runs_once() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    join_all((0..10).map(|_| coach.create_resource("/invites", build_invite(json!({}))))).await;
    let second_app = app.spawn_second_instance().await;

    tokio::join!(app.run_due_jobs(), second_app.run_due_jobs());

    assert_eq!(app.smtp.list_mails(INVITED_EMAIL).len(), 10);
}
