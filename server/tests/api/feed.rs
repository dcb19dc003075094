use crate::support::*;

#[tokio::test]
async fn backdated_session_is_first_and_shows_its_date() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    player.log_reps(10).await;

    player.log_session(json!({ "performedAt": "2027-03-10T17:00:00Z" })).await;

    assert_eq!(player.list_field("/feed", "session").await[0]["localDate"], "2027-03-10");
}

#[tokio::test]
async fn cards_carry_no_notes() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    player.log_session(json!({ "notes": "Sore elbow" })).await;

    let cards = player.list_field("/feed", "session").await;

    assert!(!cards[0].to_string().contains("Sore elbow"));
}

#[tokio::test]
async fn best_and_milestone_are_directly_above_their_session() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    player.log_session(json!({ "exitVeloMph": 80 })).await;
    player.log_session(json!({ "exitVeloMph": 85, "reps": 75 })).await;
    player.log_reps(10).await;

    let kinds = player.list_field("/feed", "kind").await;

    assert_eq!(kinds, ["session", "milestone", "pb", "session", "session"]);
}

#[tokio::test]
async fn pages_hold_each_item_once_while_sessions_arrive() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    for velocity in 70..75 {
        player.log_session(json!({ "exitVeloMph": velocity, "reps": 300 })).await;
    }
    let expected_ids = player.list_field("/feed", "id").await;

    let mut page = player.get_json("/feed?limit=2").await;
    let mut ids = collect_field(&page["items"], "id");
    while let Some(cursor) = page["nextCursor"].as_str() {
        player.log_reps(1).await;
        page = player.get_json(format!("/feed?limit=2&cursor={cursor}")).await;
        ids.extend(collect_field(&page["items"], "id"));
    }

    assert_eq!(ids, expected_ids);
}

#[tokio::test]
async fn page_size_is_20_by_default_and_50_at_most() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    join_all((0..21).map(|_| player.log_reps(1))).await;

    assert_eq!(player.list_field("/feed", "id").await.len(), 20);
    assert_eq!(player.list_field("/feed?limit=50", "id").await.len(), 21);
    player.get("/feed?limit=51").await.assert_field_error("limit");
}
