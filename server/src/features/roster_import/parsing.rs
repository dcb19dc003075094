//! Finds the delimiter and the header of a roster, and reads the rows below it.

use unicode_normalization::UnicodeNormalization;

use super::columns::{RosterColumn, classify_header};
use super::rows::{PreviewRow, read_player_row};
use crate::prelude::*;

const MAX_ROW_COUNT: usize = 500;
const DELIMITERS: [u8; 3] = [b',', b';', b'\t'];
/// The first bytes of ZIP (xlsx, ods, Numbers) and of OLE (xls).
const WORKBOOK_SIGNATURES: [&[u8]; 2] = [b"PK\x03\x04", b"\xD0\xCF\x11\xE0"];

struct Table {
    columns: Vec<Option<RosterColumn>>,
    records: Vec<Vec<String>>,
}

pub fn parse_roster(bytes: &[u8]) -> ApiResult<Vec<PreviewRow>> {
    let text = decode_text(bytes)?;
    let tables =
        DELIMITERS.into_iter().filter_map(|delimiter| find_table(read_records(&text, delimiter)));
    let table =
        tables.max_by_key(|table| count_known_columns(&table.columns)).ok_or_else(|| {
            create_file_error(
                "roster_no_name_column",
                "file has no name column; add a header row with Name, or with First and Last",
            )
        })?;

    let rows = table
        .records
        .iter()
        .filter_map(|record| read_player_row(&table.columns, record))
        .collect_vec();
    match rows.len() {
        0 => Err(create_file_error("roster_empty", "file has no player below its header row")),
        1..=MAX_ROW_COUNT => Ok(rows),
        row_count => Err(create_file_error(
            "roster_too_long",
            format!("file must have at most {MAX_ROW_COUNT} rows, got {row_count}"),
        )),
    }
}

fn decode_text(bytes: &[u8]) -> ApiResult<String> {
    if WORKBOOK_SIGNATURES.iter().any(|signature| bytes.starts_with(signature)) {
        return Err(create_file_error(
            "roster_is_workbook",
            "file is a workbook; save it as CSV UTF-8",
        ));
    }
    match str::from_utf8(bytes) {
        Ok(text) if !text.contains(['\0', char::REPLACEMENT_CHARACTER]) => Ok(text.nfc().collect()),
        _ => Err(create_file_error(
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
fn find_table(records: Vec<Vec<String>>) -> Option<Table> {
    let classify_record =
        |record: &Vec<String>| record.iter().map(|cell| classify_header(cell)).collect_vec();
    let (header_index, columns) = records
        .iter()
        .map(classify_record)
        .enumerate()
        .filter(|(_, columns)| has_name_column(columns))
        .rev()
        .max_by_key(|(_, columns)| count_known_columns(columns))?;
    let header = records[header_index].clone();
    let records =
        records.into_iter().skip(header_index).filter(|record| *record != header).collect();
    Some(Table { columns, records })
}

fn has_name_column(columns: &[Option<RosterColumn>]) -> bool {
    columns
        .iter()
        .any(|column| matches!(column, Some(RosterColumn::FullName | RosterColumn::FirstName)))
}

fn count_known_columns(columns: &[Option<RosterColumn>]) -> usize {
    columns.iter().flatten().count()
}

fn create_file_error(code: &str, message: impl Into<String>) -> ApiError {
    ApiError::rejected_field(code, "file", message)
}
