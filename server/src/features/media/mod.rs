//! Photos and videos of sessions, and the reference videos of drills.

mod download;
mod drill_video;
mod photo;
mod processor;
mod session_media;
mod storage;
mod upload;
mod video;

use axum::extract::DefaultBodyLimit;

pub use download::MediaFileName;
pub use processor::MediaProcessor;
pub use storage::delete_media_where;
pub use video::REMUXED_FILE_PREFIX;

use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(session_media::upload_session_media))
        .routes(routes!(drill_video::upload_drill_video, drill_video::delete_drill_video))
        .layer(DefaultBodyLimit::max(upload::MAX_BODY_BYTES))
        .routes(routes!(session_media::delete_session_media))
        .routes(routes!(download::download_media))
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Media {
    id: Uuid,
    session_id: Option<Uuid>,
    kind: MediaKind,
    duration_sec: Option<f64>,
    /// Relative to the API. It takes the same headers as every other request.
    url: String,
    thumbnail_url: String,
}

impl From<media::Model> for Media {
    fn from(item: media::Model) -> Self {
        let file_name = match item.kind {
            MediaKind::Photo => "photo.jpg",
            MediaKind::Video => "video.mp4",
        };
        Self {
            id: item.id,
            session_id: item.session_id,
            kind: item.kind,
            duration_sec: item.duration_sec,
            url: format!("/media/{}/{file_name}", item.id),
            thumbnail_url: format!("/media/{}/thumbnail.jpg", item.id),
        }
    }
}
