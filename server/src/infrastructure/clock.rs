use chrono::{DateTime, SubsecRound, Utc};
use tokio::sync::watch;

#[derive(Clone)]
pub enum Clock {
    System,
    /// Reports the instant that the channel's sender last set.
    Manual(watch::Receiver<DateTime<Utc>>),
}

impl Clock {
    /// Truncated to microseconds, which is PostgreSQL's precision.
    pub fn now(&self) -> DateTime<Utc> {
        let instant = match self {
            Self::System => Utc::now(),
            Self::Manual(receiver) => *receiver.borrow(),
        };
        instant.trunc_subsecs(6)
    }
}
