use std::fs::File;
use std::io::Seek;
use std::path::{Path, PathBuf};
use std::time::Duration;

use serde::Deserialize;
use tempfile::NamedTempFile;
use tokio::process::Command;
use tokio::sync::Semaphore;

use super::processor::{MediaContent, ProcessedMedia, THUMBNAIL_EDGE_PIXELS};
use crate::config::Config;
use crate::error::{ApiError, ApiResult};

pub const MAX_VIDEO_BYTES: u64 = 250 * 1024 * 1024;
/// FFmpeg opens its output twice to move the index to the front, so that file needs a name.
pub const REMUXED_FILE_PREFIX: &str = "cagework-remuxed-";
/// 60 seconds, and a tolerance for recorders that stop late.
const MAX_DURATION_SEC: f64 = 60.5;
const PROCESS_TIMEOUT: Duration = Duration::from_secs(120);
/// Fixes the demuxer and the protocol, so that an upload cannot refer to other files or hosts.
const INPUT_ARGUMENTS: [&str; 6] = ["-v", "error", "-protocol_whitelist", "file", "-f", "mov"];

#[derive(Deserialize)]
struct Probe {
    streams: [ProbeStream; 1],
    format: ProbeFormat,
}

#[derive(Deserialize)]
struct ProbeStream {
    codec_name: String,
}

#[derive(Deserialize)]
struct ProbeFormat {
    duration: Option<String>,
}

pub struct VideoProcessor {
    ffmpeg_path: PathBuf,
    ffprobe_path: PathBuf,
    permits: Semaphore,
}

impl VideoProcessor {
    pub fn new(config: &Config) -> Self {
        Self {
            ffmpeg_path: config.ffmpeg_path.clone(),
            ffprobe_path: config.ffprobe_path.clone(),
            permits: Semaphore::new(2),
        }
    }

    pub async fn check_programs(&self) -> ApiResult<()> {
        run_command(Command::new(&self.ffmpeg_path).arg("-version")).await?;
        run_command(Command::new(&self.ffprobe_path).arg("-version")).await?;
        Ok(())
    }

    pub async fn process_video(&self, input: &File) -> ApiResult<ProcessedMedia> {
        let byte_size = input.metadata()?.len();
        if byte_size > MAX_VIDEO_BYTES {
            return Err(ApiError::rejected_file(
                "video_too_large",
                format!("a video must be at most 250 MiB, got {byte_size} bytes"),
            ));
        }
        let _permit = self.permits.acquire().await;
        let [ProbeStream { codec_name }] = self.probe_video(input).await?.streams;
        let codec_tag = select_codec_tag(&codec_name)?;

        let (output, mp4) = NamedTempFile::with_prefix(REMUXED_FILE_PREFIX)?.into_parts();
        self.remux_without_metadata(input, &mp4, codec_tag).await?;
        // The header of a fragmented MP4 has the wrong duration, so the output is measured.
        let duration = self.probe_video(&output).await?.format.duration;
        let duration_sec: f64 =
            duration.and_then(|text| text.parse().ok()).ok_or_else(create_damaged_error)?;
        if duration_sec > MAX_DURATION_SEC {
            return Err(ApiError::rejected_file(
                "video_too_long",
                "a video must be at most 60 s long",
            ));
        }
        let thumbnail_jpeg = self.extract_poster(&output).await?;
        Ok(ProcessedMedia { content: MediaContent::Video { mp4, duration_sec }, thumbnail_jpeg })
    }

    async fn probe_video(&self, input: &File) -> ApiResult<Probe> {
        let mut command = build_command(&self.ffprobe_path, input)?;
        command
            .args(["-select_streams", "v:0", "-of", "json"])
            .args(["-show_entries", "stream=codec_name:format=duration"]);
        serde_json::from_slice(&run_command(&mut command).await?)
            .map_err(|_| create_damaged_error())
    }

    /// Removes the location and keeps the rotation. `-xerror` fails on a truncated input.
    async fn remux_without_metadata(
        &self,
        input: &File,
        output: &Path,
        codec_tag: &str,
    ) -> ApiResult<()> {
        let mut command = build_command(&self.ffmpeg_path, input)?;
        command
            .args(["-y", "-xerror"])
            .args(["-map", "0:v:0", "-map", "0:a:0?", "-c:v", "copy", "-c:a", "aac"])
            .args(["-tag:v", codec_tag])
            .args(["-map_metadata", "-1", "-map_chapters", "-1"])
            // Stops just past the limit, so that a long video is rejected quickly.
            .args(["-t", &(MAX_DURATION_SEC + 1.0).to_string()])
            .args(["-movflags", "+faststart", "-f", "mp4"])
            .arg(output);
        run_command(&mut command).await.map(drop)
    }

    async fn extract_poster(&self, input: &File) -> ApiResult<Vec<u8>> {
        let edge = THUMBNAIL_EDGE_PIXELS;
        let mut command = build_command(&self.ffmpeg_path, input)?;
        command
            .args(["-vf", &format!("scale={edge}:{edge}:force_original_aspect_ratio=decrease")])
            .args(["-frames:v", "1", "-q:v", "4", "-f", "mjpeg", "pipe:1"]);
        let jpeg = run_command(&mut command).await?;
        if jpeg.is_empty() { Err(create_damaged_error()) } else { Ok(jpeg) }
    }
}

/// iOS plays HEVC only under the tag `hvc1`, and not under `hev1`.
fn select_codec_tag(codec_name: &str) -> ApiResult<&'static str> {
    match codec_name {
        "h264" => Ok("avc1"),
        "hevc" => Ok("hvc1"),
        _ => Err(ApiError::rejected_file(
            "media_unsupported",
            format!("the video codec must be H.264 or HEVC, got {codec_name}"),
        )),
    }
}

/// `input` may have no name, so `program` gets it as `/dev/stdin`, which unlike `pipe:` can seek.
fn build_command(program: &Path, mut input: &File) -> std::io::Result<Command> {
    input.rewind()?;
    let mut command = Command::new(program);
    command.args(INPUT_ARGUMENTS).args(["-i", "/dev/stdin"]).stdin(input.try_clone()?);
    Ok(command)
}

/// Returns the command's standard output.
async fn run_command(command: &mut Command) -> ApiResult<Vec<u8>> {
    let program = command.as_std().get_program().to_string_lossy().into_owned();
    let output = tokio::time::timeout(PROCESS_TIMEOUT, command.kill_on_drop(true).output())
        .await
        .map_err(|_| anyhow::anyhow!("{program} ran longer than {PROCESS_TIMEOUT:?}"))?
        .map_err(|error| {
            ApiError::unavailable(
                "video_unavailable",
                format!("video needs FFmpeg, and {program} cannot run: {error}"),
            )
        })?;
    if !output.status.success() {
        let stderr = String::from_utf8_lossy(&output.stderr);
        tracing::info!(program, %stderr, "rejected a video");
        return Err(create_damaged_error());
    }
    Ok(output.stdout)
}

fn create_damaged_error() -> ApiError {
    ApiError::rejected_file("media_damaged", "file is truncated or damaged, or has no video track")
}
