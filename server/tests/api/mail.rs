use std::time::Duration;

use cagework_server::features::access_requests::review::decline_request;
use cagework_server::infrastructure::mailer::{Mail, MailError, Mailer};

use crate::support::*;
use crate::weekly_digest::{DIGEST_TIME, send_digests_at};

const MARKUP: &str = "<i>Hawks</i>";

#[track_caller]
fn assert_markup_is_text(html: &str) {
    assert!(html.contains("&#60;i&#62;Hawks") && !html.contains("<i>"), "{html}");
}

#[tokio::test]
async fn markup_is_text_in_the_invite_mail_and_page() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;
    admin.put("/team", build_team_settings(json!({ "name": MARKUP }))).await.assert_status_ok();

    let invite = admin.post("/invites", build_invite(json!({}))).await.into_json();
    app.run_due_jobs().await;

    assert_markup_is_text(&app.smtp.get_last_mail(INVITED_EMAIL).html);
    assert_markup_is_text(
        &app.anonymous.get(format!("/join/{}", get_text(&invite, "code"))).await.text(),
    );
}

#[tokio::test]
async fn markup_is_text_in_the_declined_mail() {
    let app = TestApp::spawn().await;
    let request = build_access_request(json!({ "name": MARKUP, "teamName": MARKUP }));
    let id = app.anonymous.create_resource("/access-requests", request).await;

    decline_request(&app.state.database, id, app.now()).await.unwrap();
    app.run_due_jobs().await;

    assert_markup_is_text(&app.smtp.get_last_mail(INVITED_EMAIL).html);
}

#[tokio::test]
async fn markup_is_text_in_every_section_of_the_digest() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let coach = team.add_coach().await;
    team.add_member(Role::Player, MARKUP).await;
    let player = team.add_member(Role::Player, MARKUP).await;
    let drill = build_drill(json!({ "name": MARKUP, "category": "throwing" }));
    let drill_id = coach.create_resource("/drills", drill).await;
    for distance in [100, 120] {
        player
            .log_session(json!({ "drillId": drill_id, "reps": 200, "distanceFt": distance }))
            .await;
    }

    send_digests_at(&app, DIGEST_TIME).await;

    assert_markup_is_text(&app.smtp.get_last_mail(&coach.email).html);
}

#[tokio::test]
async fn line_break_in_a_name_stays_inside_the_subject() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let admin = team.add_admin().await;
    admin
        .put("/team", build_team_settings(json!({ "name": "Hawks\nX-Test: 1" })))
        .await
        .assert_status_ok();

    admin.create_resource("/invites", build_invite(json!({}))).await;
    app.run_due_jobs().await;

    assert_eq!(app.smtp.get_last_mail(INVITED_EMAIL).subject, "Join Hawks X-Test: 1 on Cagework");
}

#[tokio::test(start_paused = true)]
async fn unresponsive_smtp_server_fails_within_the_apps_15_second_timeout() {
    let listener = std::net::TcpListener::bind("127.0.0.1:0").unwrap();
    let url = format!("smtp://{}", listener.local_addr().unwrap()).parse().unwrap();
    let mailer = Mailer::new(&url, "team@example.org".parse().unwrap()).unwrap();
    let mail = Mail {
        recipient: INVITED_EMAIL.into(),
        subject: String::new(),
        text: String::new(),
        html: String::new(),
        unsubscribe_url: None,
    };

    let result = tokio::time::timeout(Duration::from_secs(15), mailer.send_mail(mail)).await;

    assert!(matches!(result, Ok(Err(MailError::Transient(_)))));
}
