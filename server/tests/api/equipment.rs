use crate::support::*;

#[tokio::test]
async fn session_shows_the_current_label() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let equipment_id = player.add_equipment("Maple bat").await;
    let session_id = player.log_session(json!({ "equipmentId": equipment_id })).await;

    player
        .patch(format!("/equipment/{equipment_id}"), json!({ "label": "Game bat" }))
        .await
        .assert_status_ok();

    assert_eq!(
        player.get_json(format!("/sessions/{session_id}")).await["equipmentLabel"],
        "Game bat"
    );
}

#[tokio::test]
async fn queued_session_may_use_equipment_that_was_archived() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let id = player.add_equipment("Maple bat").await;
    player.patch(format!("/equipment/{id}"), json!({ "archived": true })).await.assert_status_ok();

    player.post_session(json!({ "equipmentId": id })).await.assert_status_success();
}

#[tokio::test]
async fn session_cannot_use_a_teammates_equipment() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let id = teammate.add_equipment("Maple bat").await;

    player
        .post_session(json!({ "equipmentId": id }))
        .await
        .assert_error(404, "equipment_not_found");
}
