//! Builds the router and the OpenAPI document from the same route list.

use std::time::Duration;

use axum::{
    Router,
    extract::{DefaultBodyLimit, MatchedPath, Request},
    http::{HeaderName, HeaderValue, StatusCode, header},
    middleware::map_response,
    response::Response,
};
use tower_http::{
    CompressionLevel,
    catch_panic::CatchPanicLayer,
    compression::{CompressionLayer, DefaultPredicate, Predicate, predicate::SizeAbove},
    timeout::TimeoutLayer,
    trace::{DefaultOnResponse, TraceLayer},
};
use tracing::{Level, Span};
use utoipa::{
    OpenApi,
    openapi::security::{Http, HttpAuthScheme, SecurityScheme},
};
use utoipa_axum::router::OpenApiRouter;

use crate::{
    AppState, account, auth, entitlements, error, health, live, pages, photos, rules, shares, sync,
};

/// Routes that accept more set their own limit.
const DEFAULT_BODY_LIMIT_BYTES: usize = 64 * 1024;
/// Includes receiving the body, which for a photo can be slow.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(60);

const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; style-src 'self'; script-src 'self'; \
    font-src 'self'; img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

static DEFAULT_HEADERS: [(HeaderName, &str); 4] = [
    (header::CACHE_CONTROL, "no-store"),
    (header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY),
    (header::REFERRER_POLICY, "no-referrer"),
    (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
];

#[derive(OpenApi)]
#[openapi(info(
    title = "Warhost API",
    description = "Every error has an `ErrorBody`. Besides its listed responses, a route can respond \
        400 `invalidRequest`, 413 `payloadTooLarge`, 500 `internal` or 503 `unavailable`, and 401 \
        `unauthorized` if it requires a bearer token."
))]
struct ApiDocument;

fn build_api_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .merge(health::build_routes())
        .merge(rules::build_routes())
        .merge(auth::build_routes())
        .merge(account::build_routes())
        .merge(sync::build_routes())
        .merge(live::build_routes())
        .merge(entitlements::build_routes())
        .merge(photos::build_routes())
        .merge(shares::build_routes())
}

/// Returns the OpenAPI document of the JSON API. The web pages are not part of it.
pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let mut document = build_api_routes().into_openapi();
    document.info.license = None;
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("bearer", bearer_scheme);
    document
}

/// Returns the JSON API and the web pages with their middleware.
pub fn build_router(state: AppState) -> Router {
    let compression = CompressionLayer::new()
        .quality(CompressionLevel::Fastest)
        .compress_when(DefaultPredicate::new().and(SizeAbove::new(4096)));
    let request_logging = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_response(DefaultOnResponse::new().level(Level::INFO))
        .on_failure(());

    Router::from(build_api_routes())
        .merge(pages::build_routes())
        .layer(DefaultBodyLimit::max(DEFAULT_BODY_LIMIT_BYTES))
        .layer(TimeoutLayer::with_status_code(
            StatusCode::SERVICE_UNAVAILABLE,
            REQUEST_TIMEOUT,
        ))
        .layer(CatchPanicLayer::new())
        .layer(map_response(error::convert_rejection))
        .layer(map_response(add_default_headers))
        .layer(compression)
        .layer(request_logging)
        .with_state(state)
}

/// Records the route pattern and not the URI, because a share's id is a secret.
fn create_request_span(request: &Request) -> Span {
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}

async fn add_default_headers(mut response: Response) -> Response {
    for (name, value) in &DEFAULT_HEADERS {
        response
            .headers_mut()
            .entry(name)
            .or_insert(HeaderValue::from_static(value));
    }
    response
}
