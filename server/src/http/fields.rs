//! Field types and validators that several requests share.

use chrono::Datelike;
use validator::{ValidateEmail, ValidationError};

use crate::domain::calendar::is_time_zone;
use crate::prelude::*;

/// A trimmed, lowercase address that mail can be sent to.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Deserialize, Serialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, format = Email)]
pub struct EmailAddress(String);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for EmailAddress {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let email = text.trim().to_lowercase();
        let is_deliverable =
            email.parse::<lettre::Address>().is_ok_and(|address| address.domain().contains('.'));
        if is_deliverable && email.validate_email() {
            Ok(Self(email))
        } else {
            Err("expected an email address such as name@example.com")
        }
    }
}

impl From<EmailAddress> for String {
    fn from(email: EmailAddress) -> Self {
        email.0
    }
}

pub fn create_violation(message: &'static str) -> ValidationError {
    ValidationError::new("custom").with_message(message.into())
}

pub fn validate_time_zone(name: &str) -> Result<(), ValidationError> {
    if is_time_zone(name) {
        return Ok(());
    }
    Err(create_violation("must be an IANA time zone name such as America/Chicago"))
}

pub fn validate_date(date: &NaiveDate) -> Result<(), ValidationError> {
    if (2000..=2100).contains(&date.year()) {
        return Ok(());
    }
    Err(create_violation("must be in the years 2000 to 2100"))
}

pub fn require_date_order(end_field: &str, start: NaiveDate, end: NaiveDate) -> ApiResult<()> {
    if end < start {
        return Err(ApiError::invalid_field(
            end_field,
            format!("{end_field} must be {start} or later, got {end}"),
        ));
    }
    Ok(())
}

/// Maps a field of a PATCH request to a column that is updated only if the field was sent.
pub fn set_if_present<T: Into<sea_orm::Value>>(change: Option<T>) -> sea_orm::ActiveValue<T> {
    change.map_or(sea_orm::NotSet, Set)
}

/// An optional text field that was left empty is stored as null.
pub fn discard_empty_text(text: Option<String>) -> Option<String> {
    text.filter(|text| !text.is_empty())
}
