use std::fs::File;
use std::io::{Cursor, Read, Seek};

use anyhow::Context;
use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageFormat, ImageReader};
use zune_jpeg::JpegDecoder;
use zune_jpeg::zune_core::bytestream::ZCursor;
use zune_jpeg::zune_core::options::DecoderOptions;

use super::processor::{MediaContent, ProcessedMedia, THUMBNAIL_EDGE_PIXELS};
use crate::error::{ApiError, ApiResult};

const MAX_PHOTO_BYTES: u64 = 20 * 1024 * 1024;
const MAX_PIXEL_COUNT: u64 = 64_000_000;
/// 8-bit RGBA at the pixel limit. A 16-bit PNG reaches it with fewer pixels.
const MAX_DECODED_BYTES: u64 = 4 * MAX_PIXEL_COUNT;
const MAX_STORED_EDGE_PIXELS: u32 = 4096;
const JPEG_QUALITY: u8 = 85;

/// Re-encodes the photo upright, which drops all of its metadata, the location included.
pub fn process_photo(mut file: File) -> ApiResult<ProcessedMedia> {
    let byte_size = file.metadata()?.len();
    if byte_size > MAX_PHOTO_BYTES {
        return Err(ApiError::rejected_file(
            "photo_too_large",
            format!("a photo must be at most 20 MiB, got {byte_size} bytes"),
        ));
    }
    let mut bytes = Vec::new();
    file.rewind()?;
    file.read_to_end(&mut bytes)?;
    let photo = shrink_to_fit(decode_upright(&bytes)?, MAX_STORED_EDGE_PIXELS);
    let jpeg = encode_jpeg(&photo)?;
    let thumbnail_jpeg = encode_jpeg(&shrink_to_fit(photo, THUMBNAIL_EDGE_PIXELS))?;
    Ok(ProcessedMedia { content: MediaContent::Photo { jpeg }, thumbnail_jpeg })
}

fn decode_upright(bytes: &[u8]) -> ApiResult<DynamicImage> {
    let reader = ImageReader::new(Cursor::new(bytes)).with_guessed_format()?;
    let is_jpeg = reader.format() == Some(ImageFormat::Jpeg);
    let mut decoder = reader.into_decoder().map_err(map_decoding_error)?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_PIXEL_COUNT
        || decoder.total_bytes() > MAX_DECODED_BYTES
    {
        return Err(ApiError::rejected_file(
            "photo_too_large",
            format!("a photo must be at most 64 megapixels of 8-bit color, got {width}x{height}"),
        ));
    }
    if is_jpeg {
        require_complete_jpeg(bytes)?;
    }
    let orientation = decoder.orientation().map_err(map_decoding_error)?;
    let mut photo = DynamicImage::from_decoder(decoder).map_err(map_decoding_error)?;
    photo.apply_orientation(orientation);
    Ok(photo.into_rgb8().into())
}

/// `image` fills a truncated JPEG's missing rows with gray. Its decoder's incremental mode reports
/// them, and unlike strict mode it accepts the padding that some cameras write between segments.
fn require_complete_jpeg(bytes: &[u8]) -> ApiResult<()> {
    let options = DecoderOptions::default()
        .set_strict_mode(false)
        .set_max_width(usize::MAX)
        .set_max_height(usize::MAX);
    let mut decoder = JpegDecoder::new_with_options(ZCursor::new(bytes), options);
    decoder.set_incremental_mode(true);
    decoder.decode().map(drop).map_err(map_decoding_error)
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

fn map_decoding_error(error: impl std::error::Error) -> ApiError {
    ApiError::rejected_file("media_damaged", format!("file is truncated or damaged: {error}"))
}
