//! Reads one record of a roster as a player, with its problems.

use unicode_normalization::UnicodeNormalization;

use super::columns::RosterColumn;
use crate::http::fields::EmailAddress;
use crate::prelude::*;

const MAX_NAME_LENGTH: usize = 80;
const EMPTY_MARKERS: [&str; 8] = ["-", "–", "—", "n/a", "#n/a", "none", "null", "tbd"];
/// A footer consists of these words alone, so that a player named Kevin Sum is none.
const FOOTER_WORDS: &str = "total totals subtotal grand sum average averages count glossary team \
    roster player players rows page end of report confidential";
const EXPORT_NOTE_WORDS: [&str; 5] = ["exported", "generated", "printed", "updated", "downloaded"];
const STAFF_WORDS: [&str; 6] = ["coach", "manager", "staff", "parent", "admin", "volunteer"];

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PreviewRow {
    pub display_name: String,
    pub jersey_number: Option<i32>,
    position: Option<String>,
    email: Option<String>,
    parent_emails: Vec<String>,
    /// True if the row matches an active player, who is not added again.
    pub is_on_roster: bool,
    pub errors: Vec<RowError>,
}

#[derive(Serialize, ToSchema)]
pub struct RowError {
    pub code: RowErrorCode,
    /// The text of the cell.
    pub value: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RowErrorCode {
    NameMissing,
    NameTooLong,
    JerseyInvalid,
    EmailInvalid,
    ParentEmailInvalid,
    DuplicateRow,
    PlayerRemoved,
}

/// Returns `None` for an empty row, a footer or a staff member.
pub fn read_player_row(columns: &[Option<RosterColumn>], record: &[String]) -> Option<PreviewRow> {
    let get_cells = |expected| {
        let cells =
            columns.iter().zip(record).filter(move |(column, _)| **column == Some(expected));
        cells.map(|(_, cell)| cell.as_str()).filter(|cell| !is_empty_cell(cell))
    };
    let get_cell = |column| get_cells(column).next();

    let display_name = match (get_cell(RosterColumn::FullName), get_cell(RosterColumn::FirstName)) {
        (Some(full_name), None) => complete_name(full_name, get_cell(RosterColumn::LastName)),
        (_, first_name) => first_name.into_iter().chain(get_cell(RosterColumn::LastName)).join(" "),
    };
    let jersey_cell = get_cell(RosterColumn::Jersey);
    let jersey_number = jersey_cell.and_then(parse_jersey_number);
    let email = get_cell(RosterColumn::Email).map(|cell| split_emails(cell).join(", "));
    let parent_emails =
        get_cells(RosterColumn::ParentEmail).flat_map(split_emails).unique().collect_vec();

    let has_email = email.iter().chain(&parent_emails).any(|email| email.contains('@'));
    let is_footer = !has_email && is_footer_text(&display_name, jersey_number);
    if is_footer || get_cell(RosterColumn::MemberType).is_some_and(is_staff_type) {
        return None;
    }
    let position =
        get_cell(RosterColumn::Position).map(|cell| cell.chars().take(MAX_NAME_LENGTH).collect());
    let mut row = PreviewRow {
        display_name,
        jersey_number,
        position,
        email,
        parent_emails,
        is_on_roster: false,
        errors: Vec::new(),
    };
    row.errors = find_errors(&row, jersey_cell);
    Some(row)
}

fn find_errors(row: &PreviewRow, jersey_cell: Option<&str>) -> Vec<RowError> {
    let is_invalid_email = |email: &&String| EmailAddress::try_from(email.to_string()).is_err();
    let mut errors = Vec::new();
    let mut add_error = |code, value: &str| errors.push(RowError { code, value: value.into() });
    match row.display_name.chars().count() {
        0 => add_error(RowErrorCode::NameMissing, ""),
        1..=MAX_NAME_LENGTH => {}
        _ => add_error(RowErrorCode::NameTooLong, &row.display_name),
    }
    if let (Some(cell), None) = (jersey_cell, row.jersey_number) {
        add_error(RowErrorCode::JerseyInvalid, cell);
    }
    if let Some(email) = row.email.as_ref().filter(is_invalid_email) {
        add_error(RowErrorCode::EmailInvalid, email);
    }
    for email in row.parent_emails.iter().filter(is_invalid_email) {
        add_error(RowErrorCode::ParentEmailInvalid, email);
    }
    errors
}

fn is_empty_cell(cell: &str) -> bool {
    cell.is_empty() || EMPTY_MARKERS.contains(&cell.to_lowercase().as_str())
}

fn is_footer_text(name: &str, jersey_number: Option<i32>) -> bool {
    let words = split_words(name);
    if words.is_empty() {
        return jersey_number.is_none();
    }
    let is_note =
        name.contains(':') || words.iter().any(|word| EXPORT_NOTE_WORDS.contains(&word.as_str()));
    words.iter().all(|word| FOOTER_WORDS.split(' ').contains(word.as_str()))
        || (is_note && jersey_number.is_none())
}

/// "Non-Player" and "Team Manager" are staff; "Player/Manager" and "Non-pitcher" are players.
fn is_staff_type(cell: &str) -> bool {
    let member_type = split_words(cell).concat();
    if member_type.contains("player") {
        return member_type.contains("nonplayer");
    }
    STAFF_WORDS.iter().any(|word| member_type.contains(word))
}

fn split_words(text: &str) -> Vec<String> {
    let words = text.split(|character: char| !character.is_alphabetic());
    words.filter(|word| !word.is_empty()).map(str::to_lowercase).collect()
}

/// Turns "Lee, Kai" into "Kai Lee", and appends a separate last name that the name lacks.
fn complete_name(name: &str, last_name: Option<&str>) -> String {
    let is_suffix = |text: &str| {
        matches!(
            text.trim().trim_end_matches('.').to_lowercase().as_str(),
            "jr" | "sr" | "ii" | "iii" | "iv"
        )
    };
    match (name.split_once(','), last_name) {
        (Some((last, first)), _) if !is_suffix(first) => {
            format!("{} {}", first.trim(), last.trim()).trim().into()
        }
        (_, Some(last)) if !name.contains(last) => format!("{name} {last}"),
        _ => name.into(),
    }
}

/// Accepts `7`, `#7`, `07`, and the `'7` and `7.0` of spreadsheets.
fn parse_jersey_number(cell: &str) -> Option<i32> {
    let cell: String = cell.nfkc().collect();
    let number: f64 = cell.trim_start_matches(['#', '\'', ' ']).replace(',', ".").parse().ok()?;
    (number.fract() == 0.0 && (0.0..=999.0).contains(&number)).then_some(number as i32)
}

/// A cell can hold several addresses, each with or without a name: `Ana <ana@example.com>`.
fn split_emails(cell: &str) -> Vec<String> {
    let cell = cell.to_lowercase().replace("mailto:", "");
    let split_entry = |entry: &str| match entry.split_once('<') {
        Some((_, address)) => vec![address.trim_end_matches(['>', ' ']).to_owned()],
        None if entry.matches('@').count() > 1 => {
            entry.split(' ').filter(|word| word.contains('@')).map(Into::into).collect()
        }
        None => vec![entry.trim().to_owned()],
    };
    cell.split([',', ';', '/']).flat_map(split_entry).filter(|email| !email.is_empty()).collect()
}
