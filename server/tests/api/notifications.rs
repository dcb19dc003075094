use crate::support::*;

#[tokio::test]
async fn marking_as_read_leaves_newer_notifications_unread() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    teammate.give_high_five(player.log_reps(10).await).await;
    let sequence = player.list_field("/notifications", "sequence").await.remove(0);
    teammate.give_high_five(player.log_reps(10).await).await;

    player
        .put("/notifications/read", json!({ "throughSequence": sequence }))
        .await
        .assert_status_no_content();

    let inbox = player.get_json("/notifications").await;
    assert_eq!(collect_field(&inbox["items"], "isRead"), [false, true]);
    assert_eq!(inbox["unreadCount"], 1);
}

#[tokio::test]
async fn preference_turns_off_only_its_kind() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    player
        .patch("/notification-preferences", json!({ "highFives": false }))
        .await
        .assert_status_ok();
    let session_id = player.log_reps(25).await;

    coach.give_high_five(session_id).await;
    coach.add_feedback(session_id, "Good turn").await;

    assert_eq!(player.list_notification_kinds().await, ["feedback"]);
}

#[tokio::test]
async fn unlinking_a_player_hides_their_notifications_from_the_parent() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;
    player.log_drill("Long toss", 320).await;

    coach.update_member(parent.id, json!({ "linkedPlayerIds": [teammate.id] })).await;

    assert!(parent.list_notification_kinds().await.is_empty());
}

#[tokio::test]
async fn demotion_deletes_a_coachs_notifications() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    player.log_drill("Long toss", 320).await;

    admin.update_member(coach.id, json!({ "role": "player" })).await;

    assert!(coach.list_notification_kinds().await.is_empty());
}
