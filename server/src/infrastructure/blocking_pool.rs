use std::sync::Arc;

use tokio::sync::Semaphore;

/// Runs CPU-bound work off the async threads, a few tasks at a time to bound their memory.
pub struct BlockingPool {
    permits: Arc<Semaphore>,
}

impl BlockingPool {
    pub fn new(concurrency: usize) -> Self {
        Self { permits: Arc::new(Semaphore::new(concurrency)) }
    }

    pub async fn run_task<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = self.permits.clone().acquire_owned().await?;
        // The task owns the permit, because it keeps running when its request is cancelled.
        let handle = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            task()
        });
        Ok(handle.await?)
    }
}
