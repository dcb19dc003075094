use crate::support::*;

#[tokio::test]
async fn charts_sum_reps_by_week_and_category() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    player.log_session(json!({ "reps": 10, "performedAt": "2027-03-14T17:00:00Z" })).await;
    player.log_drill("Long toss", 30).await;

    let stats = player.get_stats().await;

    assert_eq!(collect_field(&stats["weeklyReps"], "reps")[9..], [0, 10, 30]);
    assert_eq!(stats["categoryReps"][0], json!({ "category": "throwing", "reps": 30 }));
    assert_eq!(collect_field(&stats["activeDays"], "date"), ["2027-03-14", "2027-03-17"]);
}

#[tokio::test]
async fn upcoming_milestones_are_the_next_of_each_kind() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    player.log_reps(120).await;

    let milestones = &player.get_stats().await["upcomingMilestones"];

    assert_eq!(collect_field(milestones, "kind"), ["reps_500", "streak_7"]);
    assert_eq!(collect_field(milestones, "progress"), [120, 1]);
}

#[tokio::test]
async fn recent_drills_hold_the_last_reps_of_each_drill() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    player.log_drill("Tee work", 10).await;
    player.log_drill("Long toss", 20).await;
    player.log_drill("Tee work", 30).await;

    let reps = player.list_field(format!("/players/{}/recent-drills", player.id), "reps").await;

    assert_eq!(reps, [30, 20]);
}

#[tokio::test]
async fn metric_history_is_in_order_of_performance() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    player.log_session(json!({ "exitVeloMph": 80 })).await;
    player.log_session(json!({ "exitVeloMph": 70, "performedAt": "2027-03-10T17:00:00Z" })).await;
    player.log_reps(10).await;
    let drill_id = app.find_drill_id("Tee work").await;

    let path =
        format!("/players/{}/metric-history?drillId={drill_id}&metric=exitVeloMph", player.id);

    assert_eq!(player.list_field(path, "value").await, [70.0, 80.0]);
}
