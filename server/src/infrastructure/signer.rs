//! Everything that is keyed by `JWT_SECRET`.

use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

/// A token only names its `auth_token` row, which decides expiry and revocation.
#[derive(Serialize, Deserialize)]
struct Claims {
    jti: Uuid,
}

pub struct Signer {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl Signer {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.required_spec_claims.clear();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn sign_token(&self, auth_token_id: Uuid) -> anyhow::Result<String> {
        Ok(jsonwebtoken::encode(
            &Header::default(),
            &Claims { jti: auth_token_id },
            &self.encoding_key,
        )?)
    }

    /// Returns the id of the `auth_token` row if the signature is valid.
    pub fn verify_token(&self, token: &str) -> Option<Uuid> {
        let data =
            jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation).ok()?;
        Some(data.claims.jti)
    }

    /// An HMAC of `value`, for looking up a row by a value that must not be stored.
    pub fn compute_digest(&self, purpose: &str, value: &str) -> anyhow::Result<String> {
        let message = format!("{purpose}:{value}");
        Ok(jsonwebtoken::crypto::sign(message.as_bytes(), &self.encoding_key, Algorithm::HS256)?)
    }
}
