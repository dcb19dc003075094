use std::rc::Rc;

use axum_test::multipart::{MultipartForm, Part};
use axum_test::{TestRequest, TestServer};

use super::*;

/// Sends requests with one token and one `X-Membership-Id`.
#[derive(Clone)]
pub struct Client {
    pub(super) server: Rc<TestServer>,
    pub token: Option<String>,
    pub(super) membership_id: Option<Uuid>,
}

impl Client {
    pub fn with_token(&self, token: &str) -> Self {
        Self { token: Some(token.into()), ..self.clone() }
    }

    pub fn with_membership(&self, membership_id: impl Into<Option<Uuid>>) -> Self {
        Self { membership_id: membership_id.into(), ..self.clone() }
    }

    pub fn with_instance(&self, instance: &TestApp) -> Self {
        Self { server: instance.anonymous.server.clone(), ..self.clone() }
    }

    pub fn build_request(&self, method: Method, path: impl AsRef<str>) -> TestRequest {
        let mut request = self.server.method(method, path.as_ref());
        if let Some(token) = &self.token {
            request = request.authorization_bearer(token);
        }
        if let Some(id) = self.membership_id {
            request = request.add_header("x-membership-id", id.to_string());
        }
        request
    }

    pub fn get(&self, path: impl AsRef<str>) -> TestRequest {
        self.build_request(Method::GET, path)
    }

    pub fn post(&self, path: impl AsRef<str>, body: Value) -> TestRequest {
        self.build_request(Method::POST, path).json(&body)
    }

    pub fn put(&self, path: impl AsRef<str>, body: Value) -> TestRequest {
        self.build_request(Method::PUT, path).json(&body)
    }

    pub fn patch(&self, path: impl AsRef<str>, body: Value) -> TestRequest {
        self.build_request(Method::PATCH, path).json(&body)
    }

    pub fn delete(&self, path: impl AsRef<str>) -> TestRequest {
        self.build_request(Method::DELETE, path)
    }

    pub async fn upload_file(
        &self,
        path: impl AsRef<str>,
        id: Uuid,
        bytes: Vec<u8>,
    ) -> TestResponse {
        let file = Part::bytes(bytes).file_name("upload.jpg").mime_type("image/jpeg");
        let form = MultipartForm::new().add_text("id", id).add_part("file", file);
        self.build_request(Method::POST, path).multipart(form).await
    }

    pub async fn get_json(&self, path: impl AsRef<str>) -> Value {
        self.get(path).await.into_json()
    }

    /// Returns `field` of each item of the list at `path`.
    pub async fn list_field(&self, path: impl AsRef<str>, field: &str) -> Vec<Value> {
        collect_field(&self.get_json(path).await["items"], field)
    }

    /// Posts `body`, and returns the id in the response.
    pub async fn create_resource(&self, path: impl AsRef<str>, body: Value) -> Uuid {
        get_id(&self.post(path, body).await.into_json())
    }
}

pub trait ResponseExt {
    /// Asserts a 2xx status, and returns the body.
    fn into_json(self) -> Value;
    fn assert_error(&self, expected_status: u16, expected_code: &str);
    /// Asserts a 422 that has a message for `field`.
    fn assert_field_error(&self, field: &str);
}

impl ResponseExt for TestResponse {
    #[track_caller]
    fn into_json(self) -> Value {
        self.assert_status_success().json()
    }

    #[track_caller]
    fn assert_error(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(self.status_code(), expected_status, "{}", self.text());
        assert_eq!(self.json::<Value>()["code"], expected_code);
    }

    #[track_caller]
    fn assert_field_error(&self, field: &str) {
        assert_eq!(self.status_code(), 422, "{}", self.text());
        assert!(self.json::<Value>()["fieldErrors"][field].is_string(), "{}", self.text());
    }
}

#[track_caller]
pub fn get_text<'a>(object: &'a Value, field: &str) -> &'a str {
    object[field].as_str().unwrap_or_else(|| panic!("{field} is no string in {object}"))
}

pub fn get_id(object: &Value) -> Uuid {
    get_text(object, "id").parse().unwrap()
}

pub fn collect_field(array: &Value, field: &str) -> Vec<Value> {
    array.as_array().unwrap().iter().map(|item| item[field].clone()).collect()
}

pub fn count_status(responses: &[TestResponse], status: u16) -> usize {
    responses.iter().filter(|response| response.status_code() == status).count()
}

pub fn merge_json(mut defaults: Value, overrides: Value) -> Value {
    defaults.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    defaults
}
