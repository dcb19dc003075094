use crate::authorization::{Caller, DOCUMENT, OPERATIONS, Scenario, build_json_body};
use crate::support::*;

/// A value for the field at `pointer`, and whether the document allows it.
struct Probe {
    pointer: String,
    value: Value,
    is_valid: bool,
}

/// Returns a value at each limit of `schema` and one just past it, with their validity.
fn list_boundary_values(schema: &Value, example: &Value) -> Vec<(Value, bool)> {
    let mut values = Vec::new();
    for (keyword, direction) in [
        ("minimum", -1),
        ("maximum", 1),
        ("minLength", -1),
        ("maxLength", 1),
        ("minItems", -1),
        ("maxItems", 1),
    ] {
        let Some(limit) = schema[keyword].as_f64() else { continue };
        let has_type = |name| schema["type"].to_string().contains(name);
        for offset in [0, direction] {
            let integer = limit as i64 + offset;
            let value = if has_type("string") {
                json!("é".repeat(integer as usize))
            } else if has_type("array") {
                json!(vec![&example[0]; integer as usize])
            } else if has_type("integer") {
                json!(integer)
            } else {
                json!(limit + offset as f64 / 100.0)
            };
            values.push((value, offset == 0));
        }
    }
    values
}

fn list_probes(schema: &Value, example: &Value, pointer: &str) -> Vec<Probe> {
    if let Some(reference) = schema["$ref"].as_str() {
        return list_probes(DOCUMENT.pointer(&reference[1..]).unwrap(), example, pointer);
    }
    let values = list_boundary_values(schema, example).into_iter();
    let mut probes: Vec<_> = values
        .map(|(value, is_valid)| Probe { pointer: pointer.into(), value, is_valid })
        .collect();
    for (name, property) in schema["properties"].as_object().into_iter().flatten() {
        probes.extend(list_probes(property, &example[name], &format!("{pointer}/{name}")));
    }
    if schema["items"].is_object() {
        probes.extend(list_probes(&schema["items"], &example[0], &format!("{pointer}/0")));
    }
    probes
}

fn apply_probe(mut body: Value, probe: &Probe) -> Value {
    let (parent_pointer, name) = probe.pointer.rsplit_once('/').unwrap();
    body.pointer_mut(parent_pointer).unwrap()[name] = probe.value.clone();
    body
}

/// Returns an admin of a new team, and a valid path and body for the operation.
async fn prepare_request(app: &TestApp, operation_id: &str) -> (Client, String, Value) {
    let scenario = Scenario::new(app).await;
    let (admin, email) = scenario.create_caller(Caller::Admin).await;
    (
        admin,
        scenario.prepare_path(operation_id).await,
        build_json_body(&scenario, operation_id, &email).await,
    )
}

#[tokio::test]
async fn documented_limits_equal_the_validators() {
    let app = TestApp::spawn().await;
    let mut probe_count = 0;
    for (id, operation) in OPERATIONS.iter() {
        let schema = &operation.definition["requestBody"]["content"]["application/json"]["schema"];
        if schema.is_null() {
            continue;
        }
        let (admin, path, valid_body) = prepare_request(&app, id).await;

        for probe in list_probes(schema, &valid_body, "") {
            let body = apply_probe(valid_body.clone(), &probe);
            let response = admin.build_request(operation.method.clone(), &path).json(&body).await;

            let text = response.text();
            assert!(!response.status_code().is_server_error(), "{id} {}", probe.pointer);
            let is_past_limit = text.contains("must be between") || text.contains("must be at ");
            assert_eq!(!is_past_limit, probe.is_valid, "{id} {}: {text}", probe.pointer);
            probe_count += 1;
        }
    }
    assert!(probe_count > 100, "the document has only {probe_count} boundary values");
}

#[tokio::test]
async fn every_patch_accepts_an_empty_body() {
    let app = TestApp::spawn().await;
    for (id, _) in OPERATIONS.iter().filter(|(_, operation)| operation.method == Method::PATCH) {
        let (admin, path, _) = prepare_request(&app, id).await;

        admin.patch(path, json!({})).await.assert_status_ok();
    }
}

#[test]
fn session_limits_are_the_products() {
    let properties = &DOCUMENT["components"]["schemas"]["NewSession"]["properties"];

    for (field, expected_range) in [
        ("reps", [1.0, 1000.0]),
        ("exitVeloMph", [1.0, 130.0]),
        ("throwVeloMph", [1.0, 130.0]),
        ("distanceFt", [1.0, 600.0]),
        ("repTimeSec", [0.1, 600.0]),
    ] {
        assert_eq!([&properties[field]["minimum"], &properties[field]["maximum"]], expected_range);
    }
    assert_eq!(properties["notes"]["maxLength"], 2000);
}

#[test]
fn committed_document_is_current() {
    let committed: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();

    assert!(committed == *DOCUMENT, "openapi.json is stale; run `npm run generate:api`");
}
