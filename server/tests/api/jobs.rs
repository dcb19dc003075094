use crate::support::*;

async fn list_nonempty_credential_tables(app: &TestApp) -> Vec<String> {
    let sql = "SELECT 'auth_tokens' FROM auth_tokens
        UNION SELECT 'pairing_codes' FROM pairing_codes
        UNION SELECT 'rate_limit_windows' FROM rate_limit_windows
        UNION SELECT 'sign_in_codes' FROM sign_in_codes";
    app.query_column(sql).await
}

#[tokio::test]
async fn cleanup_deletes_rows_once_they_have_expired() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    player.create_pairing_code().await;
    app.request_sign_in_code(&player.email).await;

    for (elapsed_days, expected_table_count) in [(0, 4), (1, 1), (90, 0)] {
        app.advance_time(TimeDelta::days(elapsed_days));
        app.run_scheduled_task(ScheduledTask::DeleteExpiredRows).await;

        let tables = list_nonempty_credential_tables(&app).await;
        assert_eq!(tables.len(), expected_table_count, "{tables:?}");
    }
}
