use crate::support::*;

#[tokio::test]
async fn every_active_player_is_ranked_and_ties_share_a_rank() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let removed_player = team.add_player().await;
    removed_player.log_reps(500).await;
    coach.remove_member(removed_player.id).await;
    team.add_player().await;
    for reps in [40, 90, 120, 90] {
        team.add_player().await.log_reps(reps).await;
    }

    let items = &coach.get_json("/leaderboard").await["items"];

    assert_eq!(collect_field(items, "value"), [120, 90, 90, 40, 0]);
    assert_eq!(collect_field(items, "rank"), [1, 2, 2, 4, 5]);
}

#[tokio::test]
async fn periods_include_their_first_day_and_not_the_day_before() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    for date in ["02-19", "02-20", "02-28", "03-01", "03-14", "03-15"] {
        player.log_session(json!({ "performedAt": format!("2027-{date}T17:00:00Z") })).await;
    }

    for (period, expected_count) in [("week", 1), ("month", 3), ("season", 5)] {
        let path = format!("/leaderboard?period={period}&metric=sessions");
        assert_eq!(player.list_field(path, "value").await, [expected_count], "{period}");
    }
}

#[tokio::test]
async fn week_changes_at_midnight_in_the_teams_zone() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    player.log_reps(25).await;

    app.set_time("2027-03-22T04:59:59Z");
    assert_eq!(player.list_field("/leaderboard", "value").await, [25]);
    app.set_time("2027-03-22T05:00:00Z");
    assert_eq!(player.list_field("/leaderboard", "value").await, [0]);
}

#[tokio::test]
async fn streak_metric_is_not_cut_at_the_start_of_the_period() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    for days_ago in 0..5 {
        player.log_session(json!({ "performedAt": app.now() - TimeDelta::days(days_ago) })).await;
    }

    assert_eq!(player.list_field("/leaderboard?period=week&metric=streak", "value").await, [5]);
}

#[tokio::test]
async fn only_coaches_see_who_is_inactive() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;

    assert_eq!(coach.list_field("/leaderboard", "isInactive").await, [true]);
    assert_eq!(player.list_field("/leaderboard", "isInactive").await, [Value::Null]);
    assert_eq!(parent.list_field("/leaderboard", "isInactive").await, [Value::Null]);
}

#[tokio::test]
async fn player_gets_one_nudge_a_day() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let path = format!("/players/{}/nudge", player.id);

    coach.post(&path, json!({})).await.assert_status_no_content();
    admin.post(&path, json!({})).await.assert_error(409, "already_nudged");
    app.advance_time(TimeDelta::days(1));
    admin.post(&path, json!({})).await.assert_status_no_content();

    assert_eq!(player.list_notification_kinds().await, ["nudge", "nudge"]);
}
