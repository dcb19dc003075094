//! The database schema and the built-in drills. A released migration is never edited.

mod m0001_accounts;
mod m0002_training;
mod m0003_coaching;
mod m0004_built_in_drills;

use sea_orm_migration::MigrationTrait;
pub use sea_orm_migration::MigratorTrait;

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        vec![
            Box::new(m0001_accounts::Migration),
            Box::new(m0002_training::Migration),
            Box::new(m0003_coaching::Migration),
            Box::new(m0004_built_in_drills::Migration),
        ]
    }
}
