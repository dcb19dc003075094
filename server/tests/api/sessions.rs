use crate::support::*;

#[tokio::test]
async fn first_session_creates_a_feed_card_and_a_streak() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;

    let session_id = player.log_reps(25).await;

    assert_eq!(coach.list_field("/feed", "id").await, [json!(session_id)]);
    assert_eq!(player.get_stats().await["currentStreak"], 1);
}

#[tokio::test]
async fn zero_reps_get_a_range_message() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;

    let response = player.post_session(json!({ "reps": 0 })).await;

    let expected = json!({ "reps": "reps must be between 1 and 1000, got 0" });
    assert_eq!(response.json::<Value>()["fieldErrors"], expected);
}

#[tokio::test]
async fn metrics_keep_two_decimals() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;

    let session = player.post_session(json!({ "repTimeSec": 7.256 })).await.into_json();

    assert_eq!(session["repTimeSec"], 7.26);
}

#[tokio::test]
async fn repeated_create_returns_the_stored_session_before_any_date_check() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let id = player.log_reps(25).await;
    app.advance_time(TimeDelta::days(31));

    let response =
        player.post_session(json!({ "id": id, "reps": 99, "performedAt": START_TIME })).await;

    response.assert_status_ok().assert_json_contains(&json!({ "id": id, "reps": 25 }));
}

#[tokio::test]
async fn concurrent_repeats_create_one_session() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let id = Uuid::new_v4();

    let responses = join_all((0..5).map(|_| player.post_session(json!({ "id": id })))).await;

    assert_eq!([count_status(&responses, 201), count_status(&responses, 200)], [1, 4]);
}

#[tokio::test]
async fn one_id_for_several_players_is_a_conflict() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let players = join_all((0..5).map(|_| team.add_player())).await;
    let id = Uuid::new_v4();

    let responses =
        join_all(players.iter().map(|player| player.post_session(json!({ "id": id })))).await;

    assert_eq!([count_status(&responses, 201), count_status(&responses, 409)], [1, 4]);
}

#[tokio::test]
async fn repeated_create_of_a_deleted_session_is_gone() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let id = player.log_reps(25).await;
    player.delete_session(id).await;

    player.post_session(json!({ "id": id })).await.assert_error(410, "session_deleted");
}

#[tokio::test]
async fn repeated_delete_succeeds() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let id = player.log_reps(25).await;
    player.delete_session(id).await;

    player.delete(format!("/sessions/{id}")).await.assert_status_no_content();
}

#[tokio::test]
async fn edit_clears_null_fields_and_keeps_absent_ones() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let id = player.log_session(json!({ "notes": "Windy", "exitVeloMph": 80 })).await;

    let session = player.update_session(id, json!({ "notes": null })).await;

    assert_eq!(session["notes"], Value::Null);
    assert_eq!(session["exitVeloMph"], 80.0);
}

#[tokio::test]
async fn performed_at_5_minutes_ahead_is_stored_as_now() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;

    let response =
        player.post_session(json!({ "performedAt": app.now() + TimeDelta::minutes(5) })).await;

    assert_eq!(response.into_json()["performedAt"], START_TIME);
}

#[tokio::test]
async fn performed_at_further_ahead_is_rejected() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;

    let response =
        player.post_session(json!({ "performedAt": app.now() + TimeDelta::seconds(301) })).await;

    response.assert_error(422, "session_in_future");
}

#[tokio::test]
async fn performed_at_may_be_30_days_ago_and_no_more() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let fields = json!({ "performedAt": app.now() - TimeDelta::days(30) });

    player.post_session(fields.clone()).await.assert_status_success();
    app.advance_time(TimeDelta::seconds(1));

    player.post_session(fields).await.assert_error(422, "session_too_old");
}

#[tokio::test]
async fn old_session_can_be_corrected_but_not_moved_to_another_old_date() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let path = format!("/sessions/{}", player.log_reps(250).await);
    app.advance_time(TimeDelta::days(40));

    let correction = player.patch(&path, json!({ "reps": 25, "performedAt": START_TIME })).await;
    let date_change = player.patch(&path, json!({ "performedAt": "2027-03-18T17:00:00Z" })).await;

    correction.assert_status_ok();
    date_change.assert_error(422, "session_too_old");
}

#[tokio::test]
async fn coach_entry_uses_the_zone_of_the_players_own_logging() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let coach_entry = json!({ "playerId": player.id, "timeZone": "Europe/Paris" });

    let first = coach.post_session(coach_entry.clone()).await;
    player.log_session(json!({ "timeZone": "Asia/Tokyo" })).await;
    let second = coach.post_session(coach_entry).await;

    first.assert_json_contains(&json!({ "timeZone": "America/Chicago" }));
    second.assert_json_contains(&json!({ "timeZone": "Asia/Tokyo", "localDate": "2027-03-18" }));
}

#[tokio::test]
async fn changed_performed_at_uses_the_sessions_stored_zone() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let id = player.log_session(json!({ "timeZone": "Asia/Tokyo" })).await;
    player.log_session(json!({ "timeZone": "America/Indianapolis" })).await;

    let session = player.update_session(id, json!({ "performedAt": "2027-03-10T17:00:00Z" })).await;

    assert_eq!(session["localDate"], "2027-03-11");
}

#[tokio::test]
async fn unknown_time_zone_is_rejected() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;

    player.post_session(json!({ "timeZone": "Mars/Olympus" })).await.assert_field_error("timeZone");
}

#[tokio::test]
async fn session_that_a_coach_logged_names_the_coach() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;

    let session = coach.post_session(json!({ "playerId": player.id })).await.into_json();

    assert_eq!(session["loggedByName"], "Casey Coach");
}
