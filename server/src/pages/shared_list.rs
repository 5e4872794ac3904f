use askama::Template;
use axum::{
    extract::{Path, State},
    response::Response,
};
use chrono::{DateTime, Utc};
use sqlx::PgPool;

use super::{
    MessagePage,
    list_layout::{ListLayout, parse_list_text},
    render_error_page, render_page, render_unexpected_error,
};
use crate::{
    AppState,
    error::{ApiError, ApiResult},
    shares::is_share_id,
};

const UNKNOWN_FACTION_COLOR: &str = "#41434E";

const NOT_SHARED_PAGE: MessagePage = MessagePage {
    icon: "scroll",
    title: "This list isn’t shared",
    detail: "Its owner may have turned the link off. Ask them to share it again.",
    action: None,
};

struct SharedList {
    title: String,
    text: String,
    color: Option<String>,
    updated_at: DateTime<Utc>,
}

#[derive(Template)]
#[template(path = "shared_list.html")]
struct SharedListPage<'a> {
    list: &'a SharedList,
    layout: ListLayout<'a>,
    color: &'a str,
}

pub async fn show_shared_list(State(state): State<AppState>, Path(id): Path<String>) -> Response {
    match load_shared_list(&state.pool, &id).await {
        Ok(list) => render_page(&SharedListPage {
            list: &list,
            layout: parse_list_text(&list.text),
            color: list.color.as_deref().unwrap_or(UNKNOWN_FACTION_COLOR),
        }),
        Err(error @ ApiError::NotFound(_)) => render_error_page(error, &NOT_SHARED_PAGE),
        Err(error) => render_unexpected_error(error),
    }
}

async fn load_shared_list(pool: &PgPool, id: &str) -> ApiResult<SharedList> {
    if !is_share_id(id) {
        return Err(ApiError::NotFound("share"));
    }
    sqlx::query_as!(
        SharedList,
        "SELECT title, text, color, updated_at FROM shares WHERE id = $1",
        id
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::NotFound("share"))
}
