//! Teams and signed-in members. They are inserted directly, which skips the hashing of sign-in.

use cagework_server::entities::enums::{SignInMethod, TeamLevel};
use cagework_server::entities::{auth_token, drill, parent_link, team, user};
use cagework_server::features::auth::tokens::issue_token;
use cagework_server::features::roster::queries::build_membership;
use sea_orm::{ActiveModelTrait, ColumnTrait, EntityTrait, IntoActiveModel, QueryFilter, Set};

use super::*;

pub struct TestTeam<'a> {
    app: &'a TestApp,
    model: team::Model,
}

/// A client that acts as one membership.
#[derive(Clone)]
pub struct Member<'a> {
    pub id: Uuid,
    pub email: String,
    user_id: Uuid,
    client: Client,
    app: &'a TestApp,
}

impl std::ops::Deref for Member<'_> {
    type Target = Client;

    fn deref(&self) -> &Client {
        &self.client
    }
}

impl TestApp {
    /// A high-school team with no members.
    pub async fn create_team(&self) -> TestTeam<'_> {
        let model = team::Model {
            id: Uuid::new_v4(),
            name: "Hawks".into(),
            level: TeamLevel::HighSchool,
            season_start: "2027-02-20".parse().unwrap(),
            season_end: "2027-08-31".parse().unwrap(),
            is_season_confirmed: false,
            time_zone: "America/Chicago".into(),
            created_at: self.now(),
        };
        let model = model.into_active_model().insert(&self.state.database).await.unwrap();
        TestTeam { app: self, model }
    }

    pub async fn find_drill_id(&self, name: &str) -> Uuid {
        let query = drill::Entity::find().filter(drill::Column::Name.eq(name));
        query.one(&self.state.database).await.unwrap().unwrap().id
    }
}

impl<'a> TestTeam<'a> {
    pub fn id(&self) -> Uuid {
        self.model.id
    }

    pub async fn add_admin(&self) -> Member<'a> {
        self.add_member(Role::Admin, "Alex Admin").await
    }

    pub async fn add_coach(&self) -> Member<'a> {
        self.add_member(Role::Coach, "Casey Coach").await
    }

    pub async fn add_player(&self) -> Member<'a> {
        self.add_member(Role::Player, "Pat Player").await
    }

    pub async fn add_parent(&self, player_ids: &[Uuid]) -> Member<'a> {
        let parent = self.add_member(Role::Parent, "Parker Parent").await;
        for &player_id in player_ids {
            let link = parent_link::Model { parent_id: parent.id, player_id };
            link.into_active_model().insert(&self.app.state.database).await.unwrap();
        }
        parent
    }

    pub async fn add_member(&self, role: Role, display_name: &str) -> Member<'a> {
        let (app, user_id) = (self.app, Uuid::new_v4());
        let email = format!("{}@example.org", user_id.simple());
        let user = user::Model {
            id: user_id,
            email: email.clone(),
            password_hash: None,
            created_at: app.now(),
        };
        user.into_active_model().insert(&app.state.database).await.unwrap();
        let grant = auth_token::ActiveModel {
            user_id: Set(user_id),
            sign_in_method: Set(SignInMethod::Code),
            ..Default::default()
        };
        let token = issue_token(&app.state.database, &app.state, grant).await.unwrap().token;
        let id = self.insert_membership(user_id, role, display_name).await;
        let client = app.anonymous.with_token(&token).with_membership(id);
        Member { id, email, user_id, client, app }
    }

    /// Gives the user of `member` another membership, used with the same token.
    pub async fn add_membership(&self, member: &Member<'a>, role: Role) -> Member<'a> {
        let id = self.insert_membership(member.user_id, role, "Sam Second").await;
        Member { id, client: member.with_membership(id), ..member.clone() }
    }

    async fn insert_membership(&self, user_id: Uuid, role: Role, display_name: &str) -> Uuid {
        let mut membership =
            build_membership(&self.model, role, display_name.into(), self.app.now());
        membership.user_id = Set(Some(user_id));
        membership.insert(&self.app.state.database).await.unwrap().id
    }
}

impl Member<'_> {
    /// 25 reps of tee work, performed now, with `overrides` applied.
    pub async fn build_session(&self, overrides: Value) -> Value {
        let defaults = json!({
            "id": Uuid::new_v4(),
            "drillId": self.app.find_drill_id("Tee work").await,
            "reps": 25,
            "performedAt": self.app.now(),
        });
        merge_json(defaults, overrides)
    }

    pub async fn post_session(&self, overrides: Value) -> TestResponse {
        self.post("/sessions", self.build_session(overrides).await).await
    }

    pub async fn log_session(&self, overrides: Value) -> Uuid {
        get_id(&self.post_session(overrides).await.into_json())
    }

    pub async fn log_reps(&self, reps: i32) -> Uuid {
        self.log_session(json!({ "reps": reps })).await
    }

    pub async fn log_drill(&self, drill_name: &str, reps: i32) -> Uuid {
        let drill_id = self.app.find_drill_id(drill_name).await;
        self.log_session(json!({ "drillId": drill_id, "reps": reps })).await
    }

    pub async fn update_session(&self, id: Uuid, changes: Value) -> Value {
        self.patch(format!("/sessions/{id}"), changes).await.into_json()
    }

    pub async fn delete_session(&self, id: Uuid) {
        self.delete(format!("/sessions/{id}")).await.assert_status_no_content();
    }

    pub async fn upload_media(&self, session_id: Uuid, bytes: Vec<u8>) -> TestResponse {
        self.upload_file(format!("/sessions/{session_id}/media"), Uuid::new_v4(), bytes).await
    }

    pub async fn give_high_five(&self, session_id: Uuid) -> Value {
        self.put(format!("/sessions/{session_id}/high-five"), json!({})).await.into_json()
    }

    pub async fn add_feedback(&self, session_id: Uuid, body: &str) -> Uuid {
        self.create_resource(format!("/sessions/{session_id}/feedback"), json!({ "body": body }))
            .await
    }

    pub async fn report_session(&self, session_id: Uuid, reason: &str) {
        let path = format!("/sessions/{session_id}/report");
        self.put(path, json!({ "reason": reason })).await.assert_status_no_content();
    }

    pub async fn add_equipment(&self, label: &str) -> Uuid {
        let path = format!("/players/{}/equipment", self.id);
        self.create_resource(path, json!({ "type": "bat", "label": label })).await
    }

    pub async fn get_stats(&self) -> Value {
        self.get_json(format!("/players/{}/stats", self.id)).await
    }

    pub async fn get_arm_care(&self) -> Value {
        self.get_json(format!("/players/{}/arm-care", self.id)).await
    }

    pub async fn list_notification_kinds(&self) -> Vec<Value> {
        self.list_field("/notifications", "kind").await
    }

    pub async fn update_member(&self, id: Uuid, changes: Value) -> Value {
        self.patch(format!("/roster/{id}"), changes).await.into_json()
    }

    pub async fn remove_member(&self, id: Uuid) {
        self.delete(format!("/roster/{id}")).await.assert_status_no_content();
    }

    pub async fn create_pairing_code(&self) -> Value {
        let path = format!("/players/{}/pairing-code", self.id);
        self.post(path, json!({ "deviceName": "Tablet" })).await.into_json()
    }

    pub async fn pair_device(&self) -> Client {
        let code = self.create_pairing_code().await;
        self.app.create_client(self.app.anonymous.post("/auth/pair", code).await)
    }
}
