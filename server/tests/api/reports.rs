use crate::support::*;

#[tokio::test]
async fn report_notifies_coaches_and_not_the_player() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;

    parent.report_session(player.log_reps(25).await, "Wrong video").await;

    assert_eq!(coach.list_notification_kinds().await, ["report"]);
    assert!(player.list_notification_kinds().await.is_empty());
}

#[tokio::test]
async fn second_report_by_one_member_replaces_the_reason() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let session_id = player.log_reps(25).await;

    player.report_session(session_id, "Wrong video").await;
    player.report_session(session_id, "Wrong photo").await;

    assert_eq!(coach.list_field("/reports", "reason").await, ["Wrong photo"]);
}

#[tokio::test]
async fn deleting_the_session_ends_its_report() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let session_id = player.log_reps(25).await;
    player.report_session(session_id, "Wrong video").await;

    coach.delete_session(session_id).await;

    assert!(coach.list_field("/reports", "id").await.is_empty());
}
