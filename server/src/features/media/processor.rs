//! Detects an upload's type from its bytes, and rewrites it without metadata.

use std::fs::File;

use tempfile::TempPath;
use tokio::io::{AsyncReadExt, AsyncSeekExt};

use super::photo::process_photo;
use super::video::VideoProcessor;
use crate::config::Config;
use crate::error::{ApiError, ApiResult};
use crate::infrastructure::blocking_pool::BlockingPool;

pub const THUMBNAIL_EDGE_PIXELS: u32 = 480;
const SIGNATURE_BYTES: u64 = 512;

pub struct ProcessedMedia {
    pub content: MediaContent,
    pub thumbnail_jpeg: Vec<u8>,
}

pub enum MediaContent {
    Photo { jpeg: Vec<u8> },
    Video { mp4: TempPath, duration_sec: f64 },
}

pub struct MediaProcessor {
    photo_pool: BlockingPool,
    video_processor: VideoProcessor,
}

impl MediaProcessor {
    pub fn new(config: &Config) -> Self {
        Self { photo_pool: BlockingPool::new(2), video_processor: VideoProcessor::new(config) }
    }

    pub async fn check_video_support(&self) -> ApiResult<()> {
        self.video_processor.check_programs().await
    }

    pub(super) async fn process_file(&self, file: File) -> ApiResult<ProcessedMedia> {
        let signature = read_signature(&file).await?;
        if signature.is_empty() {
            return Err(ApiError::rejected_file("media_empty", "file is empty"));
        }
        match infer::get(&signature).map(|file_type| file_type.mime_type()) {
            Some("image/jpeg" | "image/png" | "image/webp") => {
                self.photo_pool.run_task(move || process_photo(file)).await?
            }
            Some("video/mp4" | "video/quicktime" | "video/x-m4v") => {
                self.video_processor.process_video(&file).await
            }
            Some("image/heif") => Err(ApiError::rejected_file(
                "media_heic",
                "file is HEIC; convert it to JPEG, PNG or WebP",
            )),
            mime_type => {
                let actual = mime_type.unwrap_or("an unknown type");
                Err(ApiError::rejected_file(
                    "media_unsupported",
                    format!("file must be JPEG, PNG, WebP, MP4 or MOV, got {actual}"),
                ))
            }
        }
    }
}

async fn read_signature(file: &File) -> std::io::Result<Vec<u8>> {
    let mut reader = tokio::fs::File::from_std(file.try_clone()?);
    reader.rewind().await?;
    let mut signature = Vec::new();
    reader.take(SIGNATURE_BYTES).read_to_end(&mut signature).await?;
    Ok(signature)
}
