use crate::support::*;

#[tokio::test]
async fn linked_parent_reads_the_comment() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;
    let session_id = player.log_reps(25).await;

    coach.add_feedback(session_id, "Good turn").await;

    assert_eq!(
        parent.list_field(format!("/sessions/{session_id}/feedback"), "body").await,
        ["Good turn"]
    );
}

#[tokio::test]
async fn comment_notifies_the_player() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;

    coach.add_feedback(player.log_reps(25).await, "Good turn").await;

    assert_eq!(player.list_field("/notifications", "title").await, ["Casey Coach left feedback"]);
}

#[tokio::test]
async fn comment_notifies_the_parent_of_a_player_without_a_user() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player_id = coach.create_resource("/roster", json!({ "displayName": "Kai" })).await;
    let parent = team.add_parent(&[player_id]).await;

    coach
        .add_feedback(coach.log_session(json!({ "playerId": player_id })).await, "Good turn")
        .await;

    assert_eq!(parent.list_field("/notifications", "body").await, ["On Kai’s Tee work session"]);
}

#[tokio::test]
async fn position_is_clamped_to_the_videos_duration() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let session_id = player.log_reps(25).await;
    let video = player.upload_media(session_id, create_video(1.0, &[])).await.into_json();

    let comment = json!({ "body": "Hold the finish", "mediaId": video["id"], "positionSec": 1.2 });
    let response = coach.post(format!("/sessions/{session_id}/feedback"), comment).await;

    assert_eq!(response.into_json()["positionSec"], 1.0);
}

#[tokio::test]
async fn coach_cannot_delete_another_coachs_comment() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let id = admin.add_feedback(player.log_reps(25).await, "Good turn").await;

    coach.delete(format!("/feedback/{id}")).await.assert_error(403, "access_denied");
}
