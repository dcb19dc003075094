//! Generated photos and videos.

use std::io::Cursor;
use std::process::Command;

use image::{ImageFormat, Rgb, RgbImage};
use serde_json::Value;
use tempfile::NamedTempFile;

pub fn create_photo() -> Vec<u8> {
    encode_image(16, 8, ImageFormat::Jpeg)
}

pub fn encode_image(width: u32, height: u32, format: ImageFormat) -> Vec<u8> {
    let image = RgbImage::from_fn(width, height, |x, y| Rgb([x as u8, y as u8, (x * y) as u8]));
    let mut bytes = Cursor::new(Vec::new());
    image.write_to(&mut bytes, format).unwrap();
    bytes.into_inner()
}

/// An H.264 MP4 with its index first. `output_arguments` are passed to FFmpeg last.
pub fn create_video(duration_sec: f64, output_arguments: &[&str]) -> Vec<u8> {
    let file = NamedTempFile::with_suffix(".mp4").unwrap();
    let source = format!("testsrc=size=64x48:rate=10:duration={duration_sec}");
    let status = Command::new("ffmpeg")
        .args(["-nostdin", "-y", "-v", "error", "-f", "lavfi", "-i", &source])
        .args(["-c:v", "libx264", "-pix_fmt", "yuv420p", "-movflags", "+faststart"])
        .args(output_arguments)
        .arg(file.path())
        .status()
        .expect("the video tests need ffmpeg on PATH");
    assert!(status.success());
    std::fs::read(file).unwrap()
}

/// Returns FFprobe's description of the container and its streams.
pub fn probe_video(bytes: &[u8]) -> Value {
    let file = NamedTempFile::new().unwrap();
    std::fs::write(&file, bytes).unwrap();
    let arguments = ["-v", "error", "-show_format", "-show_streams", "-of", "json"];
    let output = Command::new("ffprobe").args(arguments).arg(file.path()).output().unwrap();
    serde_json::from_slice(&output.stdout).unwrap()
}
