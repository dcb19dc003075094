//! Deletes the files that a killed server was writing. They are on local disks, so every instance
//! does this, unlike a scheduled task.

use std::io::{self, ErrorKind};
use std::path::Path;
use std::time::{Duration, SystemTime};

use url::Url;

use crate::features::media::REMUXED_FILE_PREFIX;
use crate::infrastructure::media_store::{is_partial_file, list_local_directories};

/// Exceeds the timeout of an upload, so that no running instance is using the file.
const MIN_FILE_AGE: Duration = Duration::from_hours(1);

pub async fn run_hourly_deletion(media_store_url: Url) {
    loop {
        delete_abandoned_files(&media_store_url).await;
        tokio::time::sleep(Duration::from_hours(1)).await;
    }
}

pub async fn delete_abandoned_files(media_store_url: &Url) {
    let cutoff = SystemTime::now() - MIN_FILE_AGE;
    let mut directories = list_local_directories(media_store_url);
    directories.push(std::env::temp_dir());
    for directory in directories {
        // A directory is missing until the first upload, and another instance may delete a file.
        if let Err(error) = delete_files_written_before(&directory, cutoff).await
            && error.kind() != ErrorKind::NotFound
        {
            tracing::warn!(%error, ?directory, "cannot delete abandoned files");
        }
    }
}

async fn delete_files_written_before(directory: &Path, cutoff: SystemTime) -> io::Result<()> {
    let mut entries = tokio::fs::read_dir(directory).await?;
    while let Some(entry) = entries.next_entry().await? {
        if entry.file_name().to_str().is_some_and(is_temporary_file)
            && entry.metadata().await?.modified()? < cutoff
        {
            tokio::fs::remove_file(entry.path()).await?;
        }
    }
    Ok(())
}

fn is_temporary_file(file_name: &str) -> bool {
    file_name.starts_with(REMUXED_FILE_PREFIX) || is_partial_file(file_name)
}
