//! Importing a roster from a spreadsheet: a preview, and then the confirmed rows.

mod columns;
mod importing;
mod matching;
mod parsing;
mod preview;
mod rows;

use axum::extract::DefaultBodyLimit;

use crate::prelude::*;

const MAX_FILE_BYTES: usize = 1024 * 1024;
const MULTIPART_FRAMING_BYTES: usize = 4096;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(preview::preview_roster_file))
        .routes(routes!(preview::preview_roster_text))
        .routes(routes!(importing::import_roster))
        .layer(DefaultBodyLimit::max(MAX_FILE_BYTES + MULTIPART_FRAMING_BYTES))
}
