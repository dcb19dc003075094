//! Turns serde's and validator's errors into field errors with camelCase names.

use std::collections::BTreeMap;
use std::fmt::Display;

use heck::ToLowerCamelCase;
use serde::Deserializer;
use validator::{ValidationError, ValidationErrors, ValidationErrorsKind};

use crate::prelude::*;

pub fn deserialize_and_validate<'de, T: Deserialize<'de> + Validate>(
    deserializer: impl Deserializer<'de>,
) -> ApiResult<T> {
    let value: T = serde_path_to_error::deserialize(deserializer).map_err(map_serde_error)?;
    value.validate().map_err(|errors| {
        ApiError::rejected_fields("validation_failed", collect_field_errors("", &errors))
    })?;
    Ok(value)
}

fn map_serde_error(error: serde_path_to_error::Error<impl Display>) -> ApiError {
    let path = error.path().to_string();
    let cause = error.inner().to_string();
    // serde reports a missing field at the path of its parent, and names it only in the message.
    match cause.strip_prefix("missing field `").and_then(|rest| rest.strip_suffix('`')) {
        Some(name) => {
            let field = if path == "." { name.to_owned() } else { format!("{path}.{name}") };
            ApiError::invalid_field(&field, format!("{field} is required"))
        }
        None => ApiError::invalid_field(&path, format!("{path} is invalid: {cause}")),
    }
}

fn collect_field_errors(prefix: &str, errors: &ValidationErrors) -> BTreeMap<String, String> {
    let mut messages = BTreeMap::new();
    for (name, kind) in errors.errors() {
        let field = format!("{prefix}{}", name.to_lower_camel_case());
        match kind {
            ValidationErrorsKind::Field(violations) => {
                let message =
                    format!("{field} {}", violations.iter().map(describe_violation).join(" and "));
                messages.insert(field, message);
            }
            ValidationErrorsKind::Struct(nested) => {
                messages.extend(collect_field_errors(&format!("{field}."), nested))
            }
            ValidationErrorsKind::List(items) => {
                for (index, nested) in items {
                    messages.extend(collect_field_errors(&format!("{field}[{index}]."), nested));
                }
            }
        }
    }
    messages
}

/// Echoes numbers only: a rejected string can be a password.
fn describe_violation(violation: &ValidationError) -> String {
    let bounds = match (violation.params.get("min"), violation.params.get("max")) {
        (Some(min), Some(max)) => format!("between {min} and {max}"),
        (Some(min), None) => format!("at least {min}"),
        (None, Some(max)) => format!("at most {max}"),
        (None, None) => return violation.message.as_deref().unwrap_or("is invalid").to_owned(),
    };
    match violation.params.get("value") {
        Some(value) if violation.code == "range" => format!("must be {bounds}, got {value}"),
        _ => format!("length must be {bounds}"),
    }
}
