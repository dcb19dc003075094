use std::time::Duration;

use cagework_server::infrastructure::event_bus::{Event, publish_event};

use crate::support::*;

/// Moves the runtime's timers, which the injected clock does not control.
async fn advance_timers(duration: Duration) {
    tokio::time::pause();
    tokio::time::advance(duration).await;
    tokio::time::resume();
}

#[tokio::test]
async fn teammate_receives_the_ids_of_a_new_session() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let mut socket = app.subscribe_to_events(&teammate).await;

    let id = player.log_reps(25).await;

    let expected = json!({ "type": "sessionCreated", "sessionId": id, "playerId": player.id });
    assert_eq!(socket.receive_event().await, expected);
}

#[tokio::test]
async fn another_teams_events_are_not_delivered() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let mut socket = app.subscribe_to_events(&player).await;

    app.create_team().await.add_player().await.log_reps(25).await;
    let own_session_id = player.log_reps(25).await;

    assert_eq!(socket.receive_event().await["sessionId"], json!(own_session_id));
}

#[tokio::test]
async fn private_events_are_not_delivered_to_a_teammate() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let teammate = team.add_player().await;
    let session_id = player.log_reps(25).await;
    let mut socket = app.subscribe_to_events(&teammate).await;

    coach.add_feedback(session_id, "Good turn").await;
    coach.report_session(session_id, "Wrong video").await;
    coach.create_resource("/invites", build_invite(json!({}))).await;
    coach.give_high_five(session_id).await;

    assert_eq!(socket.receive_event().await["type"], "highFivesChanged");
}

#[tokio::test]
async fn notification_is_delivered_to_its_membership_only() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let sibling = team.add_membership(&player, Role::Player).await;
    let mut socket = app.subscribe_to_events(&player).await;

    for id in [sibling.id, player.id] {
        coach.post(format!("/players/{id}/nudge"), json!({})).await.assert_status_no_content();
    }

    assert_eq!(socket.receive_event().await["recipientId"], json!(player.id));
}

#[tokio::test]
async fn removal_closes_the_open_socket() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let mut socket = app.subscribe_to_events(&player).await;

    coach.remove_member(player.id).await;

    assert_eq!(socket.receive_message().await, Err(4403));
}

#[tokio::test]
async fn signing_out_closes_the_open_socket() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let mut socket = app.subscribe_to_events(&player).await;

    player.delete("/auth/token").await.assert_status_no_content();

    assert_eq!(socket.receive_message().await, Err(4401));
}

#[tokio::test]
async fn demotion_applies_to_the_open_socket() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;
    let coach = team.add_coach().await;
    let mut socket = app.subscribe_to_events(&coach).await;
    admin.update_member(coach.id, json!({ "role": "player" })).await;
    assert_eq!(socket.receive_event().await["type"], "rosterChanged");

    admin.create_resource("/invites", build_invite(json!({}))).await;
    admin.create_resource("/goals", build_goal(json!({}))).await;

    assert_eq!(socket.receive_event().await["type"], "goalsChanged");
}

#[tokio::test]
async fn socket_without_events_gets_a_heartbeat() {
    let app = TestApp::spawn().await;
    let player = app.create_team().await.add_player().await;
    let mut socket = app.subscribe_to_events(&player).await;

    advance_timers(Duration::from_secs(25)).await;

    assert_eq!(socket.receive_event().await["type"], "heartbeat");
}

#[tokio::test]
async fn socket_that_sends_nothing_for_a_minute_is_closed() {
    let app = TestApp::spawn().await;
    let player = app.create_team().await.add_player().await;
    let mut socket = app.subscribe_to_events(&player).await;

    advance_timers(Duration::from_secs(61)).await;

    assert_eq!(socket.receive_message().await, Err(1001));
}

#[tokio::test]
async fn slow_subscriber_gets_a_resync_and_delays_nobody() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let mut socket = app.subscribe_to_events(&player).await;
    let mut slow_subscription = app.state.event_bus.subscribe(team.id());

    for _ in 0..100 {
        publish_event(&app.state.database, team.id(), Event::GoalsChanged).await.unwrap();
        assert_eq!(socket.receive_event().await["type"], "goalsChanged");
    }

    assert_eq!(slow_subscription.receive_event().await, Event::Resync);
}

#[tokio::test]
async fn lost_database_connection_causes_a_resync_and_events_resume() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let mut socket = app.subscribe_to_events(&player).await;

    let sql = "SELECT pg_terminate_backend(pid)::text FROM pg_stat_activity
        WHERE datname = current_database() AND query LIKE 'LISTEN%'";
    assert_eq!(app.query_column(sql).await, ["true"]);

    assert_eq!(socket.receive_event().await["type"], "resync");
    player.log_reps(25).await;
    assert_eq!(socket.receive_event().await["type"], "sessionCreated");
}
