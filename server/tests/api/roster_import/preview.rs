use itertools::Itertools;

use crate::support::*;

async fn preview_file(bytes: impl Into<Vec<u8>>) -> TestResponse {
    let app = TestApp::spawn_on_shared_database().await;
    let coach = app.create_team().await.add_coach().await;
    coach.upload_file("/roster/import/preview", Uuid::new_v4(), bytes.into()).await
}

async fn preview_field(text: &str, field: &str) -> Vec<Value> {
    collect_field(&preview_file(text).await.into_json()["rows"], field)
}

async fn preview_error_codes(text: &str) -> Value {
    preview_field(text, "errors").await.iter().map(|errors| collect_field(errors, "code")).collect()
}

async fn assert_two_players(text: &str) {
    let rows = &preview_file(text).await.into_json()["rows"];
    assert_eq!(collect_field(rows, "displayName"), ["Iván Peña", "Mia D'Arcy"]);
    assert_eq!(collect_field(rows, "jerseyNumber"), [json!(4), Value::Null]);
    assert_eq!(collect_field(rows, "errors"), [json!([]), json!([])]);
}

fn build_roster(row_count: usize) -> String {
    format!("Name,Jersey\n{}", (0..row_count).map(|index| format!("Kai Lee,{index}")).join("\n"))
}

#[tokio::test]
async fn commas_semicolons_and_tabs_read_alike() {
    for delimiter in [",", ";", "\t"] {
        assert_two_players(&"Name,Jersey\nIván Peña,4\nMia D'Arcy,".replace(',', delimiter)).await;
    }
}

#[tokio::test]
async fn byte_order_mark_title_and_empty_rows_are_skipped() {
    assert_two_players("\u{feff}Fall ball;\r\n;\r\nATHLETE;#\r\nIván Peña;#4\r\n;\r\nMia D'Arcy;")
        .await;
}

#[tokio::test]
async fn separate_name_columns_are_joined() {
    assert_two_players(",,,Hitting\nNo.,Last,First,AB\n4,Peña,Iván,9\n,D'Arcy,Mia,3\nTotals,,,12")
        .await;
}

#[tokio::test]
async fn last_name_first_is_reversed() {
    assert_two_players("Player,Number\n\"Peña, Iván\",4.0\n\"D'Arcy, Mia\",n/a").await;
}

#[tokio::test]
async fn full_width_digits_are_a_number() {
    assert_two_players("Name,Jersey\nIván Peña,４\nMia D'Arcy,").await;
}

#[tokio::test]
async fn repeated_header_and_footers_are_skipped() {
    let rows = "Name,Jersey\nIván Peña,4\nPage 1 of 2\nName,Jersey\nMia D'Arcy,";
    assert_two_players(&format!("{rows}\nTotal players,2\nExported on March 3")).await;
}

#[tokio::test]
async fn every_skipped_row_is_reported() {
    let text = "Fall ball\nName,Role\nKai Lee,Player\nPat Doyle,Non-Player\nTotal: 1";

    let preview = preview_file(text).await.into_json();

    assert_eq!(preview["skippedRows"], json!(["Fall ball", "Pat Doyle, Non-Player", "Total: 1"]));
}

#[tokio::test]
async fn unusual_names_are_not_taken_for_footers() {
    let names = ["Kevin Sum", "'Iolana Kealoha", "(AJ) Ortiz", "王伟"];

    assert_eq!(preview_field(&format!("Name\n{}", names.join("\n")), "displayName").await, names);
}

#[tokio::test]
async fn unusual_roles_are_not_taken_for_staff() {
    let text = "Name,Type\nKai Lee,Non-pitcher\nMia Lee,Player/Manager";

    assert_eq!(preview_field(text, "displayName").await, ["Kai Lee", "Mia Lee"]);
}

#[tokio::test]
async fn role_cell_is_not_taken_for_the_header() {
    assert_eq!(
        preview_field("Last,Role\nLee,Player\nPeña,Player", "displayName").await,
        ["Lee", "Peña"]
    );
}

#[tokio::test]
async fn parent_emails_are_collected_from_every_contact_column() {
    let text =
        "Name,Mom Email,Contact 2 Email\nKai,Mei <A@example.org>; b@example.org,c@example.org";

    let expected = json!(["a@example.org", "b@example.org", "c@example.org"]);
    assert_eq!(preview_field(text, "parentEmails").await, [expected]);
}

#[tokio::test]
async fn problems_are_reported_per_row() {
    let text = "Name,Jersey,Email,Parent Email\n,7,,\nKai,x,,\nMia,,mia@,\nAva,,,ava";

    let expected =
        [["name_missing"], ["jersey_invalid"], ["email_invalid"], ["parent_email_invalid"]];
    assert_eq!(preview_error_codes(text).await, json!(expected));
}

#[tokio::test]
async fn namesake_that_the_import_would_merge_is_a_duplicate() {
    let text = "Name,Jersey\nKai Lee,7\nKai Lee,8\nkai lee,";

    assert_eq!(preview_error_codes(text).await, json!([[], [], ["duplicate_row"]]));
}

#[tokio::test]
async fn unclosed_quote_is_rejected_instead_of_hiding_later_rows() {
    let response = preview_file("Name,Notes\nKai Lee,\"Lefty\nMia Lee,\n").await;

    response.assert_text_contains("row 2").assert_error(422, "roster_unclosed_quote");
}

#[tokio::test]
async fn workbook_is_rejected() {
    preview_file(b"PK\x03\x04").await.assert_error(422, "roster_is_workbook");
}

#[tokio::test]
async fn other_encodings_are_rejected() {
    preview_file(b"Name\nIv\xE1n").await.assert_error(422, "roster_not_utf8");
    preview_file(b"N\0a\0m\0e\0").await.assert_error(422, "roster_not_utf8");
}

#[tokio::test]
async fn file_without_a_name_column_is_rejected() {
    preview_file("Jersey,Position\n7,SS").await.assert_error(422, "roster_no_name_column");
}

#[tokio::test]
async fn file_holds_at_most_500_rows() {
    preview_file(build_roster(500)).await.assert_status_ok();
    preview_file(build_roster(501)).await.assert_error(422, "roster_too_long");
}

#[tokio::test]
async fn file_over_1_mib_is_rejected() {
    preview_file(vec![b'a'; 1024 * 1024 + 1]).await.assert_error(413, "body_too_large");
}
