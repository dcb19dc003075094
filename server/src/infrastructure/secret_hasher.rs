use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};

use super::blocking_pool::BlockingPool;

/// Hashes passwords and sign-in codes with argon2.
pub struct SecretHasher {
    pool: BlockingPool,
}

impl Default for SecretHasher {
    fn default() -> Self {
        Self { pool: BlockingPool::new(2) }
    }
}

impl SecretHasher {
    pub async fn hash_secret(&self, secret: String) -> anyhow::Result<String> {
        self.pool
            .run_task(move || Ok(Argon2::default().hash_password(secret.as_bytes())?.to_string()))
            .await?
    }

    pub async fn verify_secret(&self, secret: String, hash: &str) -> anyhow::Result<bool> {
        let hash = PasswordHash::new(hash)?;
        self.pool
            .run_task(move || Argon2::default().verify_password(secret.as_bytes(), &hash).is_ok())
            .await
    }
}
