use crate::support::*;

/// Monday 07:00 in the team's zone, after the week of `START_TIME`.
pub const DIGEST_TIME: &str = "2027-03-22T12:00:00Z";

pub async fn send_digests_at(app: &TestApp, instant: &str) {
    app.set_time(instant);
    app.run_scheduled_task(ScheduledTask::EnqueueWeeklyDigests).await;
}

#[tokio::test]
async fn digest_is_sent_once_from_monday_morning() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;

    for (instant, expected_count) in
        [("2027-03-22T11:59:00Z", 0), (DIGEST_TIME, 1), ("2027-03-23T12:00:00Z", 1)]
    {
        send_digests_at(&app, instant).await;
        assert_eq!(app.smtp.list_mails(&coach.email).len(), expected_count, "{instant}");
    }
}

#[tokio::test]
async fn digest_is_sent_late_after_downtime() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;

    send_digests_at(&app, "2027-03-25T12:00:00Z").await;

    assert_eq!(app.smtp.get_last_mail(&coach.email).subject, "Hawks: the week of Mar 15 – Mar 21");
}

#[tokio::test]
async fn coach_gets_reps_leaders_bests_flags_and_inactive_players() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    team.add_member(Role::Player, "Ivy Idle").await;
    player.log_session(json!({ "exitVeloMph": 80 })).await;
    player.log_session(json!({ "exitVeloMph": 85 })).await;
    player.log_drill("Long toss", 1000).await;

    send_digests_at(&app, DIGEST_TIME).await;

    let mail = app.smtp.get_last_mail(&coach.email);
    for text in ["1,050 reps", "Pat Player", "85 mph", "1,000 throws", "Ivy Idle"] {
        assert!(mail.text.contains(text) && mail.html.contains(text), "{text} in {mail:?}");
    }
}

#[tokio::test]
async fn spike_over_a_zero_baseline_is_worded_as_a_return() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    app.advance_time(TimeDelta::days(-34));
    player.log_drill("Tee work", 25).await;
    app.set_time(START_TIME);
    player.log_drill("Long toss", 20).await;

    send_digests_at(&app, DIGEST_TIME).await;

    assert!(app.smtp.get_last_mail(&coach.email).html.contains("throwing again after time off"));
}

#[tokio::test]
async fn parent_gets_only_linked_players() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;
    player.log_reps(25).await;
    team.add_member(Role::Player, "Zuzu Quill").await.log_drill("Long toss", 320).await;

    send_digests_at(&app, DIGEST_TIME).await;

    let mail = app.smtp.get_last_mail(&parent.email);
    assert!(mail.text.contains("Pat Player: 25 reps"));
    assert!(!mail.text.contains("Zuzu") && !mail.html.contains("Zuzu"));
}

#[tokio::test]
async fn players_removed_members_and_those_who_opted_out_get_none() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;
    coach.remove_member(parent.id).await;
    coach
        .patch("/notification-preferences", json!({ "weeklyDigest": false }))
        .await
        .assert_status_ok();

    send_digests_at(&app, DIGEST_TIME).await;

    for member in [coach, player, parent] {
        assert!(app.smtp.list_mails(&member.email).is_empty());
    }
}

#[tokio::test]
async fn queued_digest_is_dropped_when_its_recipient_is_removed() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let player = team.add_player().await;
    let parent = team.add_parent(&[player.id]).await;
    app.smtp.set_down(true);
    send_digests_at(&app, DIGEST_TIME).await;

    coach.remove_member(parent.id).await;
    app.smtp.set_down(false);
    send_digests_at(&app, "2027-03-22T13:00:00Z").await;

    assert_eq!(app.smtp.list_mails(&coach.email).len(), 1);
    assert!(app.smtp.list_mails(&parent.email).is_empty());
}

#[tokio::test]
async fn unsubscribe_link_acts_on_post_and_not_on_get() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    send_digests_at(&app, DIGEST_TIME).await;
    let header = app.smtp.get_last_mail(&coach.email).unsubscribe_header.unwrap();
    let url: url::Url = header.trim_matches(['<', '>']).parse().unwrap();

    for (method, is_subscribed) in [(Method::GET, true), (Method::POST, false)] {
        app.anonymous.build_request(method, url.path()).await.assert_status_ok();
        assert_eq!(
            coach.get_json("/notification-preferences").await["weeklyDigest"],
            is_subscribed
        );
    }
}
