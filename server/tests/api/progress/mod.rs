mod recompute_property;

use itertools::Itertools;

use crate::support::*;

async fn log_velocity(player: &Member<'_>, velocity: i32) -> Uuid {
    player.log_session(json!({ "exitVeloMph": velocity })).await
}

async fn assert_bests(player: &Member<'_>, expected_feed_values: &[f64], expected_best: f64) {
    let bests = player.list_field("/feed", "personalBest").await;
    assert_eq!(
        bests.iter().filter_map(|best| best["value"].as_f64()).collect_vec(),
        expected_feed_values
    );
    assert_eq!(collect_field(&player.get_stats().await["personalBests"], "value"), [expected_best]);
}

async fn list_milestone_kinds(player: &Member<'_>) -> Vec<Value> {
    collect_field(&player.get_stats().await["milestones"], "kind")
}

async fn log_daily_until_today(app: &TestApp, player: &Member<'_>, day_count: i64) {
    for days_ago in 0..day_count {
        player
            .log_session(json!({ "reps": 1, "performedAt": app.now() - TimeDelta::days(days_ago) }))
            .await;
    }
}

#[tokio::test]
async fn equal_value_is_no_personal_best() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;

    for velocity in [80, 85, 85] {
        log_velocity(&player, velocity).await;
    }

    assert_bests(&player, &[85.0], 85.0).await;
}

#[tokio::test]
async fn backdated_value_is_compared_in_receipt_order() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    log_velocity(&player, 80).await;
    log_velocity(&player, 85).await;

    player.log_session(json!({ "exitVeloMph": 82, "performedAt": "2027-03-10T17:00:00Z" })).await;

    assert_bests(&player, &[85.0], 85.0).await;
}

#[tokio::test]
async fn deleting_the_best_promotes_the_next_value() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    log_velocity(&player, 80).await;
    let best_session_id = log_velocity(&player, 85).await;
    log_velocity(&player, 83).await;

    player.delete_session(best_session_id).await;

    assert_bests(&player, &[83.0], 83.0).await;
}

#[tokio::test]
async fn correcting_mistyped_reps_hides_the_unsupported_milestones() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    player.log_reps(90).await;
    let mistyped_id = player.log_reps(1000).await;
    assert_eq!(list_milestone_kinds(&player).await, ["reps_1000", "reps_500", "reps_100"]);

    player.update_session(mistyped_id, json!({ "reps": 10 })).await;

    assert_eq!(list_milestone_kinds(&player).await, ["reps_100"]);
}

#[tokio::test]
async fn milestone_is_celebrated_once() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let first = player.post_session(json!({ "reps": 100 })).await.into_json();
    player.delete_session(get_id(&first)).await;

    let second = player.post_session(json!({ "reps": 100 })).await.into_json();

    assert_eq!(first["celebratedMilestones"], json!(["reps_100"]));
    assert_eq!(second["celebratedMilestones"], json!([]));
}

#[tokio::test]
async fn streak_ends_on_read_after_a_whole_day_without_a_session() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    log_daily_until_today(&app, &player, 6).await;

    app.advance_time(TimeDelta::days(1));
    assert_eq!(player.get_stats().await["currentStreak"], 6);
    app.advance_time(TimeDelta::days(1));

    let stats = player.get_stats().await;
    assert_eq!([&stats["currentStreak"], &stats["bestStreak"]], [0, 6]);
}

#[tokio::test]
async fn broken_streak_keeps_its_milestone() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    log_daily_until_today(&app, &player, 7).await;

    app.advance_time(TimeDelta::days(5));
    player.log_reps(1).await;

    assert_eq!(list_milestone_kinds(&player).await, ["streak_7"]);
}

#[tokio::test]
async fn twenty_concurrent_writes_give_exact_totals_and_no_duplicate_feed_item() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;

    join_all((60..80).map(|velocity| log_velocity(&player, velocity))).await;

    let stats = player.get_stats().await;
    assert_eq!([&stats["totalReps"], &stats["sessionCount"]], [500, 20]);
    assert_eq!(collect_field(&stats["personalBests"], "value"), [79.0]);
    let items = &player.get_json("/feed?limit=50").await["items"];
    let kind_counts = collect_field(items, "kind").into_iter().counts();
    assert_eq!([kind_counts[&json!("session")], kind_counts[&json!("milestone")]], [20, 2]);
    assert!(collect_field(items, "id").iter().all_unique());
}
