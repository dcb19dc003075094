use super::OPERATIONS;
use crate::support::*;

#[derive(Clone, Copy, PartialEq)]
pub enum Caller {
    SignedOut,
    OtherTeamAdmin,
    /// A removed admin, who had every right.
    RemovedMember,
    UnlinkedParent,
    LinkedParent,
    Teammate,
    Owner,
    /// Paired with the owner's membership.
    PairedDevice,
    Coach,
    Admin,
}

/// A team in which `owner` is the player that every resource belongs to.
pub struct Scenario<'a> {
    pub app: &'a TestApp,
    pub team: TestTeam<'a>,
    pub coach: Member<'a>,
    pub owner: Member<'a>,
}

impl<'a> Scenario<'a> {
    pub async fn new(app: &'a TestApp) -> Self {
        let team = app.create_team().await;
        team.add_admin().await;
        Self { app, coach: team.add_coach().await, owner: team.add_player().await, team }
    }

    /// Returns the caller's client, and the email of their account.
    pub async fn create_caller(&self, caller: Caller) -> (Client, String) {
        let Self { app, team, coach, owner } = self;
        let member = match caller {
            Caller::SignedOut => return (app.anonymous.clone(), owner.email.clone()),
            Caller::PairedDevice => return (owner.pair_device().await, owner.email.clone()),
            Caller::OtherTeamAdmin => {
                let other_team = app.create_team().await;
                other_team.add_admin().await;
                other_team.add_admin().await
            }
            Caller::RemovedMember => {
                let admin = team.add_admin().await;
                admin.remove_member(admin.id).await;
                admin
            }
            Caller::UnlinkedParent => team.add_parent(&[team.add_player().await.id]).await,
            Caller::LinkedParent => team.add_parent(&[owner.id]).await,
            Caller::Teammate => team.add_player().await,
            Caller::Owner => owner.clone(),
            Caller::Coach => coach.clone(),
            Caller::Admin => team.add_admin().await,
        };
        ((*member).clone(), member.email)
    }

    /// Creates the resources that the operation's path names, and returns that path.
    pub async fn prepare_path(&self, operation_id: &str) -> String {
        let template = OPERATIONS[operation_id].path;
        if template == "/join/{code}" {
            return format!("/join/{}", get_text(&self.create_invite(INVITED_EMAIL).await, "code"));
        }
        let Some((collection, suffix)) = template.split_once("/{id}") else {
            return template.into();
        };
        let id = match operation_id {
            "transfer_admin_role" => self.coach.id,
            _ => self.create_resource(collection).await,
        };
        format!("{collection}/{id}{}", self.prepare_suffix(id, suffix).await)
    }

    pub async fn create_invite(&self, email: &str) -> Value {
        self.coach.post("/invites", build_invite(json!({ "email": email }))).await.into_json()
    }

    pub async fn create_resource(&self, collection: &str) -> Uuid {
        let Self { app, coach, owner, .. } = self;
        match collection {
            "/players" | "/roster" => owner.id,
            "/sessions" => owner.log_reps(25).await,
            "/equipment" => owner.add_equipment("Maple bat").await,
            "/invites" => get_id(&self.create_invite(INVITED_EMAIL).await),
            "/drills" => coach.create_resource(collection, build_drill(json!({}))).await,
            "/feedback" => coach.add_feedback(owner.log_reps(25).await, "Good turn").await,
            "/media" => self.create_media(owner.log_reps(25).await).await,
            "/weekly-digests" => Uuid::new_v4(),
            "/plans" => {
                let plan = build_plan(app.find_drill_id("Tee work").await, json!({}));
                coach.create_resource(collection, plan).await
            }
            "/goals" => {
                let open_head_to_head = build_goal(json!({
                    "type": "headToHead", "targetReps": null,
                    "participantIds": [owner.id], "isOpen": true,
                }));
                coach.create_resource(collection, open_head_to_head).await
            }
            "/reports" => {
                owner.report_session(owner.log_reps(25).await, "Wrong video").await;
                get_id(&coach.get_json(collection).await["items"][0])
            }
            "/arm-care-flags" => {
                owner.log_drill("Long toss", 320).await;
                get_id(&owner.get_arm_care().await["flags"][0])
            }
            _ => panic!("no fixture for the collection {collection}"),
        }
    }

    async fn prepare_suffix(&self, id: Uuid, suffix: &str) -> String {
        match suffix {
            "/{fileName}" => "/photo.jpg".into(),
            "/media/{mediaId}" => format!("/media/{}", self.create_media(id).await),
            "/devices/{deviceId}" => {
                self.owner.pair_device().await;
                let devices = self.owner.get_json(format!("/players/{id}/devices")).await;
                format!("/devices/{}", get_id(&devices["items"][0]))
            }
            "/metric-history" => {
                let drill_id = self.app.find_drill_id("Tee work").await;
                format!("{suffix}?drillId={drill_id}&metric=exitVeloMph")
            }
            _ => suffix.into(),
        }
    }

    async fn create_media(&self, session_id: Uuid) -> Uuid {
        get_id(&self.owner.upload_media(session_id, create_photo()).await.into_json())
    }
}
