//! Media files in `object_store`. Each storage key names a full file and a thumbnail.

use std::ops::Range;
use std::path::PathBuf;
use std::sync::Arc;

use anyhow::{Context, anyhow, bail};
use bytes::Bytes;
use chrono::{DateTime, Utc};
use futures_util::stream::BoxStream;
use futures_util::{StreamExt, TryStreamExt, future};
use object_store::aws::AmazonS3Builder;
use object_store::local::LocalFileSystem;
use object_store::path::Path;
use object_store::prefix::PrefixStore;
use object_store::{GetOptions, MultipartUpload, ObjectStore, ObjectStoreExt};
use tokio::fs::File;
use tokio::io::AsyncReadExt;
use url::Url;
use uuid::Uuid;

/// S3's smallest part. One part at a time is in memory.
const PART_BYTES: u64 = 5 * 1024 * 1024;

#[derive(Clone, Copy)]
pub enum Variant {
    Full,
    Thumbnail,
}

impl Variant {
    fn directory(self) -> &'static str {
        match self {
            Self::Full => "full",
            Self::Thumbnail => "thumbnails",
        }
    }

    fn build_path(self, storage_key: Uuid) -> Path {
        Path::from(format!("{}/{storage_key}", self.directory()))
    }
}

pub struct MediaStore {
    store: Arc<dyn ObjectStore>,
}

impl MediaStore {
    pub fn new(url: &Url) -> anyhow::Result<Self> {
        let store = open_object_store(url).context("MEDIA_STORE_URL is unusable")?;
        Ok(Self { store })
    }

    pub async fn put_bytes(
        &self,
        storage_key: Uuid,
        variant: Variant,
        bytes: Vec<u8>,
    ) -> anyhow::Result<()> {
        self.store.put(&variant.build_path(storage_key), bytes.into()).await?;
        Ok(())
    }

    pub async fn put_file(
        &self,
        storage_key: Uuid,
        variant: Variant,
        file: File,
    ) -> anyhow::Result<()> {
        let mut upload = self.store.put_multipart(&variant.build_path(storage_key)).await?;
        let result = upload_parts(upload.as_mut(), file).await;
        if result.is_err()
            && let Err(error) = upload.abort().await
        {
            tracing::warn!(%error, %storage_key, "cannot abort the multipart upload");
        }
        result
    }

    /// Returns the content and its length in bytes.
    pub async fn get_stream(
        &self,
        storage_key: Uuid,
        variant: Variant,
        range: Option<Range<u64>>,
    ) -> object_store::Result<(BoxStream<'static, object_store::Result<Bytes>>, u64)> {
        let options = GetOptions::new().with_range(range);
        let result = self.store.get_opts(&variant.build_path(storage_key), options).await?;
        let length = result.range.end - result.range.start;
        Ok((result.into_stream(), length))
    }

    /// Deletes both variants. Deleting a missing file succeeds.
    pub async fn delete_files(&self, storage_key: Uuid) -> anyhow::Result<()> {
        for variant in [Variant::Full, Variant::Thumbnail] {
            match self.store.delete(&variant.build_path(storage_key)).await {
                Ok(()) | Err(object_store::Error::NotFound { .. }) => {}
                Err(error) => return Err(error.into()),
            }
        }
        Ok(())
    }

    /// Lists thumbnails, which are written first and deleted last, so every stored key has one.
    pub fn list_keys_written_before(
        &self,
        cutoff: DateTime<Utc>,
    ) -> BoxStream<'static, object_store::Result<Uuid>> {
        self.store
            .list(Some(&Path::from(Variant::Thumbnail.directory())))
            .try_filter(move |file| future::ready(file.last_modified < cutoff))
            .try_filter_map(|file| {
                future::ok(file.location.filename().and_then(|name| name.parse().ok()))
            })
            .boxed()
    }
}

/// Returns the directories of a local store, and none for S3.
pub fn list_local_directories(url: &Url) -> Vec<PathBuf> {
    let Some(root) = url.to_file_path().ok().filter(|_| url.scheme() == "file") else {
        return Vec::new();
    };
    [Variant::Full, Variant::Thumbnail].map(|variant| root.join(variant.directory())).into()
}

/// The local store writes `{key}#{number}` and then renames it. It never lists or deletes that file.
pub fn is_partial_file(file_name: &str) -> bool {
    file_name.split_once('#').is_some_and(|(key, _)| Uuid::try_parse(key).is_ok())
}

fn open_object_store(url: &Url) -> anyhow::Result<Arc<dyn ObjectStore>> {
    match url.scheme() {
        "file" => {
            let directory = url
                .to_file_path()
                .map_err(|()| anyhow!("expected file:///absolute/path, got {url}"))?;
            std::fs::create_dir_all(&directory)?;
            Ok(Arc::new(LocalFileSystem::new_with_prefix(directory)?.with_fsync(true)))
        }
        "s3" => {
            let bucket = AmazonS3Builder::from_env().with_url(url.as_str()).build()?;
            Ok(Arc::new(PrefixStore::new(bucket, url.path())))
        }
        scheme => bail!("the scheme must be file or s3, got {scheme}"),
    }
}

async fn upload_parts(upload: &mut dyn MultipartUpload, mut file: File) -> anyhow::Result<()> {
    loop {
        let mut part = Vec::with_capacity(PART_BYTES as usize);
        if (&mut file).take(PART_BYTES).read_to_end(&mut part).await? == 0 {
            upload.complete().await?;
            return Ok(());
        }
        upload.put_part(part.into()).await?;
    }
}
