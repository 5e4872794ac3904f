//! Static files of the web pages, embedded so that the server is one executable.

use axum::{extract::Path, http::header, response::IntoResponse};

use crate::error::{ApiError, ApiResult};

pub async fn get_asset(Path(file_name): Path<String>) -> ApiResult<impl IntoResponse> {
    let (content_type, content) = find_asset(&file_name).ok_or(ApiError::NotFound("asset"))?;
    let headers = [
        (header::CONTENT_TYPE, content_type),
        (header::CACHE_CONTROL, "public, max-age=3600"),
    ];
    Ok((headers, content))
}

#[rustfmt::skip]
fn find_asset(file_name: &str) -> Option<(&'static str, &'static [u8])> {
    Some(match file_name {
        "theme.css" => ("text/css", include_bytes!("../../assets/theme.css")),
        "site.css" => ("text/css", include_bytes!("../../assets/site.css")),
        "shared-list.css" => ("text/css", include_bytes!("../../assets/shared-list.css")),
        "mailed-link.js" => ("text/javascript", include_bytes!("../../assets/mailed-link.js")),
        "icons.svg" => ("image/svg+xml", include_bytes!("../../assets/icons.svg")),
        "logo.svg" => ("image/svg+xml", include_bytes!("../../assets/logo.svg")),
        "Barlow-Regular.ttf" => ("font/ttf", include_bytes!("../../../assets/fonts/Barlow-Regular.ttf")),
        "Barlow-SemiBold.ttf" => ("font/ttf", include_bytes!("../../../assets/fonts/Barlow-SemiBold.ttf")),
        "Grenze-SemiBold.ttf" => ("font/ttf", include_bytes!("../../../assets/fonts/Grenze-SemiBold.ttf")),
        _ => return None,
    })
}
