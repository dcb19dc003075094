//! A player's bats, gloves and balls.

use crate::features::roster::queries::find_active_player;
use crate::http::fields::set_if_present;
use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(list_equipment, create_equipment))
        .routes(routes!(update_equipment))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Equipment {
    id: Uuid,
    player_id: Uuid,
    #[serde(rename = "type")]
    equipment_type: EquipmentType,
    label: String,
    archived: bool,
}

impl From<equipment::Model> for Equipment {
    fn from(item: equipment::Model) -> Self {
        Self {
            id: item.id,
            player_id: item.player_id,
            equipment_type: item.equipment_type,
            label: item.label,
            archived: item.archived,
        }
    }
}

#[derive(Deserialize, ToSchema, Validate)]
struct NewEquipment {
    #[serde(rename = "type")]
    equipment_type: EquipmentType,
    #[schema(min_length = 1, max_length = 80)]
    #[validate(length(min = 1, max = 80))]
    label: String,
}

#[derive(Deserialize, ToSchema, Validate)]
struct EquipmentChanges {
    #[schema(min_length = 1, max_length = 80)]
    #[validate(length(min = 1, max = 80))]
    label: Option<String>,
    archived: Option<bool>,
}

/// List a player's equipment, archived items included
#[utoipa::path(get, path = "/players/{id}/equipment", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The items, oldest first", body = List<Equipment>)))]
async fn list_equipment(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(player_id): Path<Uuid>,
) -> ApiResult<Json<List<Equipment>>> {
    find_active_player(&state.database, caller.team.id, player_id).await?;
    caller.require_owner_or_coach(player_id)?;
    let items = equipment::Entity::find()
        .filter(equipment::Column::PlayerId.eq(player_id))
        .order_by_asc(equipment::Column::CreatedAt)
        .all(&state.database)
        .await?;
    Ok(Json(items.into_iter().map(Into::into).collect()))
}

/// Add an item of equipment
#[utoipa::path(post, path = "/players/{id}/equipment", params(("id" = Uuid, Path)),
    request_body = NewEquipment,
    responses((status = 201, description = "The item", body = Equipment)))]
async fn create_equipment(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(player_id): Path<Uuid>,
    ValidJson(body): ValidJson<NewEquipment>,
) -> ApiResult<(StatusCode, Json<Equipment>)> {
    find_active_player(&state.database, caller.team.id, player_id).await?;
    caller.require_owner_or_coach(player_id)?;
    let item = equipment::ActiveModel {
        id: Set(Uuid::new_v4()),
        player_id: Set(player_id),
        equipment_type: Set(body.equipment_type),
        label: Set(body.label),
        archived: Set(false),
        created_at: Set(caller.now),
    };
    Ok((StatusCode::CREATED, Json(item.insert(&state.database).await?.into())))
}

/// Rename, archive or restore an item of equipment
#[utoipa::path(patch, path = "/equipment/{id}", params(("id" = Uuid, Path)),
    request_body = EquipmentChanges,
    responses((status = 200, description = "The item", body = Equipment)))]
async fn update_equipment(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
    ValidJson(changes): ValidJson<EquipmentChanges>,
) -> ApiResult<Json<Equipment>> {
    let item = equipment::Entity::find_by_id(id)
        .inner_join(membership::Entity)
        .filter(membership::Column::TeamId.eq(caller.team.id))
        .one(&state.database)
        .await?
        .ok_or_else(|| ApiError::not_found("equipment"))?;
    caller.require_owner_or_coach(item.player_id)?;
    let item = equipment::ActiveModel {
        label: set_if_present(changes.label),
        archived: set_if_present(changes.archived),
        ..item.into_active_model()
    };
    Ok(Json(item.update(&state.database).await?.into()))
}

/// Archived equipment passes, because a session can wait offline while its bat is archived.
pub async fn require_player_equipment(
    database: &impl ConnectionTrait,
    player_id: Uuid,
    equipment_id: Option<Uuid>,
) -> ApiResult<()> {
    let Some(id) = equipment_id else { return Ok(()) };
    let item = equipment::Entity::find_by_id(id).filter(equipment::Column::PlayerId.eq(player_id));
    if item.exists(database).await? { Ok(()) } else { Err(ApiError::not_found("equipment")) }
}
