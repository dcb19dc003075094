use std::sync::Arc;

use sea_orm::DatabaseConnection;
use tokio_util::sync::CancellationToken;

use crate::config::Config;
use crate::features::media::MediaProcessor;
use crate::infrastructure::clock::Clock;
use crate::infrastructure::database::connect_database;
use crate::infrastructure::event_bus::EventBus;
use crate::infrastructure::mailer::Mailer;
use crate::infrastructure::media_store::MediaStore;
use crate::infrastructure::secret_hasher::SecretHasher;
use crate::infrastructure::signer::Signer;

pub type AppState = Arc<Resources>;

/// What handlers and jobs share. None of it is data that another instance would need.
pub struct Resources {
    pub config: Config,
    pub clock: Clock,
    pub database: DatabaseConnection,
    pub event_bus: EventBus,
    pub mailer: Mailer,
    pub media_processor: MediaProcessor,
    pub media_store: MediaStore,
    pub secret_hasher: SecretHasher,
    pub signer: Signer,
    pub shutdown: CancellationToken,
}

pub async fn create_state(config: Config, clock: Clock) -> anyhow::Result<AppState> {
    Ok(Arc::new(Resources {
        clock,
        mailer: Mailer::new(&config.smtp_url, config.mail_from.clone())?,
        media_store: MediaStore::new(&config.media_store_url)?,
        signer: Signer::new(&config.jwt_secret)?,
        database: connect_database(&config.database_url, config.database_pool_size).await?,
        event_bus: EventBus::default(),
        media_processor: MediaProcessor::new(&config),
        secret_hasher: SecretHasher::default(),
        shutdown: CancellationToken::new(),
        config,
    }))
}
