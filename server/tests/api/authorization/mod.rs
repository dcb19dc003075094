//! Who may call each operation, and whose ids a request may name.

mod cases;
mod foreign_ids;
mod requests;
mod scenario;

use std::collections::BTreeMap;
use std::sync::LazyLock;

use cagework_server::openapi::build_openapi_document;

pub use requests::build_json_body;
pub use scenario::{Caller, Scenario};

use crate::support::*;

pub static DOCUMENT: LazyLock<Value> = LazyLock::new(|| json!(build_openapi_document()));

/// The operations of the OpenAPI document, by id.
pub static OPERATIONS: LazyLock<BTreeMap<&str, Operation>> = LazyLock::new(|| {
    let mut operations = BTreeMap::new();
    for (path, methods) in DOCUMENT["paths"].as_object().unwrap() {
        for (method, definition) in methods.as_object().unwrap() {
            let id = get_text(definition, "operationId");
            let method = method.to_uppercase().parse().unwrap();
            let duplicate = operations.insert(id, Operation { method, path, definition });
            assert!(duplicate.is_none(), "two operations have the id {id}");
        }
    }
    operations
});

pub struct Operation {
    pub method: Method,
    pub path: &'static str,
    pub definition: &'static Value,
}
