//! Account deletion without the app, which Google Play requires.

use askama::Template;
use axum::{Form, extract::State, response::Response};
use serde::Deserialize;

use super::{
    DELETION_PATH, Link, MessagePage, render_error_page, render_page, render_unexpected_error,
};
use crate::{
    AppState,
    account::deletion::confirm_deletion,
    client_address::ClientAddress,
    error::ApiError,
    mail::{MailKind, request_mail},
};

const MAIL_SENT_PAGE: MessagePage = MessagePage {
    icon: "mail-check",
    title: "Check your email",
    detail: "If that address has a Warhost account, we’ve sent it a link. \
        Nothing is deleted until you open it and confirm.",
    action: None,
};

const EXPIRED_LINK_PAGE: MessagePage = MessagePage {
    icon: "hourglass",
    title: "This link has expired",
    detail: "A link works once, for 15 minutes.",
    action: Some(Link {
        label: "Get a new link",
        path: DELETION_PATH,
    }),
};

const DELETED_PAGE: MessagePage = MessagePage {
    icon: "check",
    title: "Your account is closed",
    detail: "You’re signed out everywhere, and your data will be erased within 30 days. \
        To clear a phone’s own copy, uninstall Warhost from it.",
    action: None,
};

#[derive(Template, Default)]
#[template(path = "deletion_request.html")]
struct RequestPage<'a> {
    email: &'a str,
    error_message: Option<&'static str>,
}

#[derive(Template)]
#[template(path = "deletion_confirmation.html")]
struct ConfirmationPage;

#[derive(Deserialize)]
pub struct RequestForm {
    email: String,
}

#[derive(Deserialize)]
pub struct ConfirmationForm {
    token: String,
}

pub async fn show_request_form() -> Response {
    render_page(&RequestPage::default())
}

/// The response does not reveal whether the email has an account.
pub async fn submit_request(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    Form(form): Form<RequestForm>,
) -> Response {
    let Err(error) = request_mail(&state, address, MailKind::Deletion, &form.email).await else {
        return render_page(&MAIL_SENT_PAGE);
    };
    let error_message = Some(match error {
        ApiError::InvalidEmail => "Enter an email address like general@example.com.",
        ApiError::RateLimited { .. } => {
            "Too many requests. Check your inbox, or try again in an hour."
        }
        _ => "We couldn’t send the link. Please try again in a few minutes.",
    });
    render_error_page(
        error,
        &RequestPage {
            email: &form.email,
            error_message,
        },
    )
}

pub async fn show_confirmation() -> Response {
    render_page(&ConfirmationPage)
}

pub async fn submit_confirmation(
    State(state): State<AppState>,
    Form(form): Form<ConfirmationForm>,
) -> Response {
    match confirm_deletion(&state.pool, &form.token).await {
        Ok(()) => render_page(&DELETED_PAGE),
        Err(error @ ApiError::InvalidLink) => render_error_page(error, &EXPIRED_LINK_PAGE),
        Err(error) => render_unexpected_error(error),
    }
}
