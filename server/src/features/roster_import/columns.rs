//! Recognizes the header names that coaches and team tools use.

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum RosterColumn {
    FullName,
    FirstName,
    LastName,
    Jersey,
    Position,
    Email,
    ParentEmail,
    /// Tells players from staff.
    MemberType,
}

const FAMILY_WORDS: [&str; 8] =
    ["parent", "guardian", "contact", "family", "mother", "father", "mom", "dad"];

pub fn classify_header(header: &str) -> Option<RosterColumn> {
    let name = header
        .to_lowercase()
        .replace('#', "number")
        .replace(|character: char| !character.is_alphanumeric(), "");
    if name.contains("mail") && !name.contains("mailing") && !header.contains('@') {
        let is_family = FAMILY_WORDS.iter().any(|word| name.contains(word));
        return Some(if is_family { RosterColumn::ParentEmail } else { RosterColumn::Email });
    }
    let subject = [
        "players",
        "player",
        "athletes",
        "athlete",
        "participant",
        "student",
        "childs",
        "child",
        "member",
    ]
    .into_iter()
    .find_map(|prefix| name.strip_prefix(prefix));
    match subject.unwrap_or(&name) {
        "" if subject.is_some() => Some(RosterColumn::FullName),
        "name" | "names" | "fullname" | "displayname" => Some(RosterColumn::FullName),
        "first" | "firstname" | "givenname" => Some(RosterColumn::FirstName),
        "last" | "lastname" | "surname" | "familyname" => Some(RosterColumn::LastName),
        "number" | "no" | "num" | "jersey" | "jerseynumber" | "jerseyno" | "uniform"
        | "uniformnumber" => Some(RosterColumn::Jersey),
        "position" | "positions" | "pos" => Some(RosterColumn::Position),
        "nonplayer" | "role" | "type" => Some(RosterColumn::MemberType),
        _ => None,
    }
}
