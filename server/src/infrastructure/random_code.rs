//! The codes that people read and type.

/// Omits the look-alikes 0, O, 1, I and L.
const UNAMBIGUOUS_CHARACTERS: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";

pub fn generate_sign_in_code() -> String {
    generate_code(b"0123456789", 6)
}

pub fn generate_invite_code() -> String {
    generate_code(UNAMBIGUOUS_CHARACTERS, 6)
}

pub fn generate_pairing_code() -> String {
    generate_code(UNAMBIGUOUS_CHARACTERS, 8)
}

/// Ignores case, spaces and punctuation.
pub fn normalize_code(typed_code: &str) -> String {
    typed_code.replace(|character: char| !character.is_alphanumeric(), "").to_uppercase()
}

fn generate_code(alphabet: &[u8], length: usize) -> String {
    (0..length).map(|_| char::from(alphabet[rand::random_range(0..alphabet.len())])).collect()
}
