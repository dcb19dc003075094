//! Background work: a retrying queue, and tasks on a schedule.

mod cleanup;
pub mod queue;
pub mod scheduler;
