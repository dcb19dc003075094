//! The database schema and the built-in drills. A released migration is never edited.

pub use sea_orm_migration::MigratorTrait;
use sea_orm_migration::async_trait::async_trait;
use sea_orm_migration::sea_orm::ConnectionTrait;
use sea_orm_migration::{DbErr, MigrationName, MigrationTrait, SchemaManager};

/// The migration in the file `{name}.sql`.
macro_rules! include_migration {
    ($name:literal) => {
        Box::new(SqlMigration { name: $name, sql: include_str!(concat!($name, ".sql")) })
    };
}

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        vec![
            include_migration!("m0001_accounts"),
            include_migration!("m0002_training"),
            include_migration!("m0003_coaching"),
            include_migration!("m0004_built_in_drills"),
            include_migration!("m0005_import_keys"),
            include_migration!("m0006_history_indexes"),
        ]
    }
}

struct SqlMigration {
    name: &'static str,
    sql: &'static str,
}

impl MigrationName for SqlMigration {
    fn name(&self) -> &str {
        self.name
    }
}

#[async_trait]
impl MigrationTrait for SqlMigration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        manager.get_connection().execute_unprepared(self.sql).await?;
        Ok(())
    }
}
