//! The web pages: mailed links, account deletion, shared lists and the legal texts.

mod assets;
mod deletion;
mod list_layout;
mod shared_list;

use askama::Template;
use axum::{
    Router,
    extract::State,
    response::{Html, IntoResponse, Response},
    routing::get,
};
use lettre::Address;
use url::Url;

use crate::{AppState, error::ApiError};

pub const SIGN_IN_PATH: &str = "/auth/link";
pub const DELETION_CONFIRMATION_PATH: &str = "/delete-account/confirm";
const DELETION_PATH: &str = "/delete-account";

pub fn build_routes() -> Router<AppState> {
    Router::new()
        .route(SIGN_IN_PATH, get(show_sign_in))
        .route(
            DELETION_PATH,
            get(deletion::show_request_form).post(deletion::submit_request),
        )
        .route(
            DELETION_CONFIRMATION_PATH,
            get(deletion::show_confirmation).post(deletion::submit_confirmation),
        )
        .route("/shares/{id}", get(shared_list::show_shared_list))
        .route("/privacy", get(show_privacy_policy))
        .route("/terms", get(show_terms))
        .route("/assets/{file_name}", get(assets::get_asset))
}

#[derive(Template)]
#[template(path = "sign_in.html")]
struct SignInPage<'a> {
    app_link_base: &'a Url,
}

#[derive(Template)]
#[template(path = "privacy.html")]
struct PrivacyPage<'a> {
    contact_email: &'a Address,
}

#[derive(Template)]
#[template(path = "terms.html")]
struct TermsPage<'a> {
    contact_email: &'a Address,
}

/// A page that only states an outcome.
#[derive(Template)]
#[template(path = "message.html")]
struct MessagePage {
    /// The id of a symbol in `assets/icons.svg`.
    icon: &'static str,
    title: &'static str,
    detail: &'static str,
    action: Option<Link>,
}

struct Link {
    label: &'static str,
    path: &'static str,
}

/// The token is in the URL's fragment and is redeemed by the app, so a mail scanner that opens this
/// page does not use it up.
async fn show_sign_in(State(state): State<AppState>) -> Response {
    render_page(&SignInPage {
        app_link_base: &state.config.app_link_base,
    })
}

async fn show_privacy_policy(State(state): State<AppState>) -> Response {
    render_page(&PrivacyPage {
        contact_email: &state.config.contact_email,
    })
}

async fn show_terms(State(state): State<AppState>) -> Response {
    render_page(&TermsPage {
        contact_email: &state.config.contact_email,
    })
}

fn render_page(page: &impl Template) -> Response {
    page.render()
        .map(Html)
        .map_err(|error| ApiError::Internal(error.into()))
        .into_response()
}

/// Renders `page` with the status code that the API gives `error`.
fn render_error_page(error: ApiError, page: &impl Template) -> Response {
    (error.into_response().status(), render_page(page)).into_response()
}

fn render_unexpected_error(error: ApiError) -> Response {
    let page = MessagePage {
        icon: "alert",
        title: "Something went wrong",
        detail: "The fault is on our side. Please try again in a few minutes.",
        action: None,
    };
    render_error_page(error, &page)
}
