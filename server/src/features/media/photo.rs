use std::io::Cursor;
use std::path::Path;

use anyhow::Context;
use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader};

use super::create_file_error;
use super::processor::{MediaContent, ProcessedMedia, THUMBNAIL_EDGE_PIXELS};
use crate::error::{ApiError, ApiResult};

const MAX_PHOTO_BYTES: u64 = 20 * 1024 * 1024;
const MAX_PIXEL_COUNT: u64 = 64_000_000;
const MAX_STORED_EDGE_PIXELS: u32 = 4096;
const JPEG_QUALITY: u8 = 85;
const JPEG_START_OF_SCAN: [u8; 2] = [0xFF, 0xDA];
const JPEG_END_OF_IMAGE: [u8; 2] = [0xFF, 0xD9];

/// Re-encodes the photo upright, which drops all of its metadata, the location included.
pub fn process_photo(path: &Path) -> ApiResult<ProcessedMedia> {
    let byte_size = path.metadata()?.len();
    if byte_size > MAX_PHOTO_BYTES {
        return Err(create_file_error(
            "photo_too_large",
            format!("a photo must be at most 20 MiB, got {byte_size} bytes"),
        ));
    }
    let photo = shrink_to_fit(decode_upright(&std::fs::read(path)?)?, MAX_STORED_EDGE_PIXELS);
    let jpeg = encode_jpeg(&photo)?;
    let thumbnail_jpeg = encode_jpeg(&shrink_to_fit(photo, THUMBNAIL_EDGE_PIXELS))?;
    Ok(ProcessedMedia { content: MediaContent::Photo { jpeg }, thumbnail_jpeg })
}

fn decode_upright(bytes: &[u8]) -> ApiResult<DynamicImage> {
    let reader = ImageReader::new(Cursor::new(bytes)).with_guessed_format()?;
    if reader.format() == Some(ImageFormat::Jpeg) && is_jpeg_truncated(bytes) {
        return Err(create_file_error("media_damaged", "file is a truncated JPEG"));
    }
    let mut decoder = reader.into_decoder().map_err(map_decoding_error)?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_PIXEL_COUNT {
        return Err(create_file_error(
            "photo_too_large",
            format!("a photo must be at most 64 megapixels, got {width}x{height}"),
        ));
    }
    let orientation = decoder.orientation().map_err(map_decoding_error)?;
    let mut photo = DynamicImage::from_decoder(decoder).map_err(map_decoding_error)?;
    photo.apply_orientation(orientation);
    Ok(photo.into_rgb8().into())
}

/// The JPEG decoder fills missing rows with gray instead of failing.
fn is_jpeg_truncated(bytes: &[u8]) -> bool {
    let find_last = |marker: [u8; 2]| bytes.windows(2).rposition(|window| window == marker);
    find_last(JPEG_END_OF_IMAGE) < find_first_scan(bytes).or(find_last(JPEG_START_OF_SCAN))
}

/// Skips the header segments, because the EXIF segment can hold a complete JPEG thumbnail.
fn find_first_scan(bytes: &[u8]) -> Option<usize> {
    let mut offset = 2;
    loop {
        let [prefix, marker, length_high, length_low] = *bytes.get(offset..)?.first_chunk()?;
        if [prefix, marker] == JPEG_START_OF_SCAN {
            return Some(offset);
        }
        offset += 2 + usize::from(u16::from_be_bytes([length_high, length_low]));
    }
}

fn shrink_to_fit(photo: DynamicImage, max_edge_pixels: u32) -> DynamicImage {
    if photo.width().max(photo.height()) <= max_edge_pixels {
        return photo;
    }
    photo.thumbnail(max_edge_pixels, max_edge_pixels)
}

fn encode_jpeg(photo: &DynamicImage) -> anyhow::Result<Vec<u8>> {
    let mut jpeg = Vec::new();
    photo
        .write_with_encoder(JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY))
        .context("cannot encode the JPEG")?;
    Ok(jpeg)
}

fn map_decoding_error(error: ImageError) -> ApiError {
    create_file_error("media_damaged", format!("file is truncated or damaged: {error}"))
}
