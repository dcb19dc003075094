use super::create_invite;
use crate::support::*;

#[tokio::test]
async fn mail_links_to_a_page_that_opens_the_app() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    let invite = create_invite(&coach, json!({})).await;
    let code = get_text(&invite, "code");

    app.run_due_jobs().await;

    let mail = app.smtp.get_last_mail(INVITED_EMAIL);
    let url = format!("https://cagework.example.org/join/{code}");
    assert!(mail.text.contains(&url) && mail.html.contains(&url));
    app.anonymous
        .get(format!("/join/{code}"))
        .await
        .assert_text_contains(format!("cagework://invite/{code}"));
}

#[tokio::test]
async fn queued_invite_arrives_once_when_smtp_returns() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    app.smtp.set_down(true);
    create_invite(&coach, json!({})).await;
    app.run_due_jobs().await;
    assert_eq!(coach.list_field("/invites", "deliveryStatus").await, ["retrying"]);

    app.smtp.set_down(false);
    app.advance_time(TimeDelta::minutes(5));
    app.run_due_jobs().await;

    assert_eq!(app.smtp.list_mails(INVITED_EMAIL).len(), 1);
    assert_eq!(coach.list_field("/invites", "deliveryStatus").await, ["sent"]);
}

#[tokio::test]
async fn rejected_mailbox_shows_as_failed() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    app.smtp.reject_recipients();
    create_invite(&coach, json!({})).await;

    app.run_due_jobs().await;

    assert_eq!(coach.list_field("/invites", "deliveryStatus").await, ["failed"]);
}
