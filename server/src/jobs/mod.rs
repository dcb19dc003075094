//! Background work: a retrying queue, and tasks on a schedule.

pub mod abandoned_files;
mod cleanup;
pub mod queue;
pub mod scheduler;
