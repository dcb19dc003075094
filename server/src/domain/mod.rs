//! The product's rules, as pure functions of plain values: no database, HTTP or clock.

pub mod arm_care;
pub mod calendar;
pub mod goal;
pub mod milestone;
pub mod personal_best;
pub mod pitching_rest;
pub mod ranking;
pub mod streak;
