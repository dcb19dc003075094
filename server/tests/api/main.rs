//! Tests of the HTTP API against PostgreSQL. See `support` for the test application.

mod authorization;
mod support;
