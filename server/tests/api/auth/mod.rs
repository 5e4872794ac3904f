mod magic_link;
mod password_change;
mod password_sign_in;
mod rate_limits;
mod tokens;
