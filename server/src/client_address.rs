use std::net::{IpAddr, SocketAddr};

use anyhow::Context;
use axum::{
    extract::{ConnectInfo, FromRequestParts},
    http::{HeaderMap, request::Parts},
};

use crate::{AppState, error::ApiError};

/// The TCP peer's IP address or, behind a trusted proxy, the address that the proxy appended.
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, ApiError> {
        if state.config.trust_proxy
            && let Some(address) = parse_forwarded_address(&parts.headers)
        {
            return Ok(Self(address));
        }
        let peer = parts.extensions.get::<ConnectInfo<SocketAddr>>();
        Ok(Self(
            peer.context("request has no ConnectInfo extension")?.ip(),
        ))
    }
}

/// Reads only the last entry, because the client controls the earlier ones.
fn parse_forwarded_address(headers: &HeaderMap) -> Option<IpAddr> {
    let header = headers.get_all("x-forwarded-for").iter().next_back()?;
    let last_entry = header.as_bytes().rsplit(|byte| *byte == b',').next()?;
    str::from_utf8(last_entry).ok()?.trim().parse().ok()
}
