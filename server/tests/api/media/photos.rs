use image::{GenericImageView, ImageFormat};

use super::{assert_rejected, store_and_download};
use crate::support::*;

const METADATA_TEXT: &str = "41.8781N 87.6298W";

fn get_dimensions(bytes: &[u8]) -> (u32, u32) {
    image::load_from_memory(bytes).unwrap().dimensions()
}

/// Returns the offset of the frame header, which follows the metadata segments.
fn find_frame_header(jpeg: &[u8]) -> usize {
    jpeg.windows(2).position(|marker| marker == [0xFF, 0xC0]).unwrap()
}

/// A 16x8 JPEG whose EXIF segment asks for a quarter turn and holds `METADATA_TEXT`.
fn create_photo_with_exif() -> Vec<u8> {
    let tiff_header: &[u8] = b"Exif\0\0MM\0\x2A\0\0\0\x08";
    let orientation_6_directory = b"\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";
    let exif = [tiff_header, orientation_6_directory, METADATA_TEXT.as_bytes()].concat();
    let segment_header = [0xFF, 0xE1, 0, exif.len() as u8 + 2];
    let photo = create_photo();
    [&photo[..2], &segment_header, &exif, &photo[2..]].concat()
}

#[tokio::test]
async fn photo_is_stored_upright() {
    let stored = store_and_download(create_photo_with_exif()).await;

    assert_eq!(get_dimensions(&stored.file), (8, 16));
}

#[tokio::test]
async fn metadata_is_removed_from_the_photo_and_its_thumbnail() {
    let stored = store_and_download(create_photo_with_exif()).await;

    for bytes in [stored.file, stored.thumbnail] {
        let text = String::from_utf8_lossy(&bytes);
        assert!(text.contains("JFIF") && !text.contains("Exif") && !text.contains(METADATA_TEXT));
    }
}

#[tokio::test]
async fn png_and_webp_are_stored_as_jpeg() {
    for format in [ImageFormat::Png, ImageFormat::WebP] {
        let stored = store_and_download(encode_image(16, 8, format)).await;

        assert_eq!(image::guess_format(&stored.file).unwrap(), ImageFormat::Jpeg);
    }
}

#[tokio::test]
async fn thumbnail_fits_480_pixels() {
    let stored = store_and_download(encode_image(960, 64, ImageFormat::Jpeg)).await;

    assert_eq!(get_dimensions(&stored.thumbnail), (480, 32));
}

#[tokio::test]
async fn jpeg_with_padding_and_trailing_data_is_accepted() {
    let photo = create_photo();
    let (metadata, frame) = photo.split_at(find_frame_header(&photo));

    let stored = store_and_download([metadata, &[0; 8], frame, b"trailer"].concat()).await;

    assert_eq!(get_dimensions(&stored.file), (16, 8));
}

#[tokio::test]
async fn truncated_photo_is_rejected() {
    for format in [ImageFormat::Jpeg, ImageFormat::Png, ImageFormat::WebP] {
        let mut photo = encode_image(128, 128, format);
        photo.truncate(photo.len() * 3 / 4);

        assert_rejected(photo, "media_damaged", "truncated").await;
    }
}

#[tokio::test]
async fn photo_of_20_mib_is_accepted() {
    let mut photo = create_photo();
    photo.resize(20 * 1024 * 1024, 0);

    assert_eq!(store_and_download(photo).await.item["kind"], "photo");
}

#[tokio::test]
async fn photo_of_21_mib_is_rejected() {
    let mut photo = create_photo();
    photo.resize(21 * 1024 * 1024, 0);

    assert_rejected(photo, "photo_too_large", "20 MiB").await;
}

#[tokio::test]
async fn photo_over_64_megapixels_is_rejected_before_decoding() {
    let mut photo = create_photo();
    let dimensions_offset = find_frame_header(&photo) + 5;
    let dimensions = [8000_u16.to_be_bytes(), 8001_u16.to_be_bytes()].concat();
    photo[dimensions_offset..][..4].copy_from_slice(&dimensions);

    assert_rejected(photo, "photo_too_large", "64 megapixels").await;
}

#[tokio::test]
async fn heic_is_rejected_by_name() {
    assert_rejected(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic".into(), "media_heic", "HEIC").await;
}
