use crate::support::*;

#[tokio::test]
async fn repeated_high_five_counts_and_notifies_once() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let session_id = player.log_reps(25).await;
    teammate.give_high_five(session_id).await;

    let state = teammate.give_high_five(session_id).await;

    assert_eq!(state, json!({ "highFiveCount": 1, "hasHighFived": true }));
    assert_eq!(player.list_notification_kinds().await, ["highFive"]);
}

#[tokio::test]
async fn removing_a_high_five_restores_the_count() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let session_id = player.log_reps(25).await;
    teammate.give_high_five(session_id).await;

    let response = teammate.delete(format!("/sessions/{session_id}/high-five")).await;

    response.assert_json(&json!({ "highFiveCount": 0, "hasHighFived": false }));
}

#[tokio::test]
async fn milestone_item_shares_the_high_fives_of_its_session() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let session_id = player.log_reps(100).await;

    teammate.give_high_five(session_id).await;

    let sessions = player.list_field(format!("/sessions/{session_id}/feed-items"), "session").await;
    assert_eq!(collect_field(&json!(sessions), "highFiveCount"), [1, 1]);
}
