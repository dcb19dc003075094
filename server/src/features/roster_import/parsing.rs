//! Finds the delimiter and the header of a roster, and reads the rows below it.

use unicode_normalization::UnicodeNormalization;

use super::columns::{RosterColumn, classify_header};
use super::rows::{PreviewRow, read_player_row};
use crate::prelude::*;

const MAX_ROW_COUNT: usize = 500;
const DELIMITERS: [u8; 3] = [b',', b';', b'\t'];
/// The first bytes of ZIP (xlsx, ods, Numbers) and of OLE (xls).
const WORKBOOK_SIGNATURES: [&[u8]; 2] = [b"PK\x03\x04", b"\xD0\xCF\x11\xE0"];

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RosterPreview {
    pub rows: Vec<PreviewRow>,
    /// The text of each row that was read as no player: titles, footers and staff.
    skipped_rows: Vec<String>,
}

struct Table {
    delimiter: u8,
    columns: Vec<Option<RosterColumn>>,
    header_index: usize,
    records: Vec<Vec<String>>,
}

pub fn parse_roster(bytes: &[u8]) -> ApiResult<RosterPreview> {
    let text = decode_text(bytes)?;
    let tables = DELIMITERS.into_iter().filter_map(|delimiter| find_table(&text, delimiter));
    let table =
        tables.max_by_key(|table| count_known_columns(&table.columns)).ok_or_else(|| {
            ApiError::rejected_file(
                "roster_no_name_column",
                "file has no name column; add a header row with Name, or with First and Last",
            )
        })?;
    require_closed_quotes(&text, table.delimiter)?;
    let preview = read_table(&table);
    match preview.rows.len() {
        0 => {
            Err(ApiError::rejected_file("roster_empty", "file has no player below its header row"))
        }
        1..=MAX_ROW_COUNT => Ok(preview),
        row_count => Err(ApiError::rejected_file(
            "roster_too_long",
            format!("file must have at most {MAX_ROW_COUNT} rows, got {row_count}"),
        )),
    }
}

/// Every record that is neither empty nor the header is either a row or a skipped row.
fn read_table(table: &Table) -> RosterPreview {
    let mut preview = RosterPreview { rows: Vec::new(), skipped_rows: Vec::new() };
    for (index, record) in table.records.iter().enumerate() {
        let text = record.iter().filter(|cell| !cell.is_empty()).join(", ");
        if text.is_empty() || *record == table.records[table.header_index] {
            continue;
        }
        match read_player_row(&table.columns, record) {
            Some(row) if index > table.header_index => preview.rows.push(row),
            _ => preview.skipped_rows.push(text),
        }
    }
    preview
}

/// The reader puts the rest of the file into a cell whose quote never closes, so a line that is
/// appended to such a file adds no record.
fn require_closed_quotes(text: &str, delimiter: u8) -> ApiResult<()> {
    let record_count = read_records(text, delimiter).len();
    if read_records(&format!("{text}\n."), delimiter).len() > record_count {
        return Ok(());
    }
    let message =
        format!("row {record_count} has a quotation mark that is never closed; remove it");
    Err(ApiError::rejected_file("roster_unclosed_quote", message))
}

fn decode_text(bytes: &[u8]) -> ApiResult<String> {
    if WORKBOOK_SIGNATURES.iter().any(|signature| bytes.starts_with(signature)) {
        return Err(ApiError::rejected_file(
            "roster_is_workbook",
            "file is a workbook; save it as CSV UTF-8",
        ));
    }
    match str::from_utf8(bytes) {
        Ok(text) if !text.contains(['\0', char::REPLACEMENT_CHARACTER]) => Ok(text.nfc().collect()),
        _ => Err(ApiError::rejected_file(
            "roster_not_utf8",
            "file is not UTF-8 text; save it as CSV UTF-8",
        )),
    }
}

fn read_records(text: &str, delimiter: u8) -> Vec<Vec<String>> {
    let reader = csv::ReaderBuilder::new()
        .has_headers(false)
        .flexible(true)
        .delimiter(delimiter)
        .from_reader(text.as_bytes());
    // A flexible reader of valid UTF-8 in memory yields no errors.
    reader.into_records().flatten().map(|record| record.iter().map(clean_cell).collect()).collect()
}

fn clean_cell(cell: &str) -> String {
    cell.replace(['\u{200b}', '\u{feff}'], "").split_whitespace().join(" ")
}

/// The header is the record that has a name column and the most known columns. Title rows come
/// before it, and printed rosters repeat it.
fn find_table(text: &str, delimiter: u8) -> Option<Table> {
    let records = read_records(text, delimiter);
    let classify_record =
        |record: &Vec<String>| record.iter().map(|cell| classify_header(cell)).collect_vec();
    let (header_index, columns) = records
        .iter()
        .map(classify_record)
        .enumerate()
        .filter(|(_, columns)| has_name_column(columns))
        .rev()
        .max_by_key(|(_, columns)| count_known_columns(columns))?;
    Some(Table { delimiter, columns, header_index, records })
}

fn has_name_column(columns: &[Option<RosterColumn>]) -> bool {
    use RosterColumn::{FirstName, FullName, LastName};
    columns.iter().any(|column| matches!(column, Some(FullName | FirstName | LastName)))
}

fn count_known_columns(columns: &[Option<RosterColumn>]) -> usize {
    columns.iter().flatten().count()
}
