use crate::support::*;

#[tokio::test]
async fn coach_sees_the_flag_of_320_throws() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;

    player.log_drill("Long toss", 320).await;

    let analytics = coach.get_json("/team/analytics").await;
    assert_eq!(collect_field(&analytics["unacknowledgedFlags"], "throwReps"), [320]);
}

#[tokio::test]
async fn inactive_players_are_listed() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let inactive_player = team.add_player().await;
    player.log_reps(25).await;

    let analytics = coach.get_json("/team/analytics").await;

    assert_eq!(
        collect_field(&analytics["inactivePlayers"], "playerId"),
        [json!(inactive_player.id)]
    );
}

#[tokio::test]
async fn goals_that_end_within_three_days_are_listed() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    for end_date in ["2027-03-20", "2027-03-21"] {
        coach.create_resource("/goals", build_goal(json!({ "endDate": end_date }))).await;
    }

    let analytics = coach.get_json("/team/analytics").await;

    assert_eq!(collect_field(&analytics["endingGoals"], "endDate"), ["2027-03-20"]);
}
