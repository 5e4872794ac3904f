//! Schemas of the record bodies. They only document the API: the server stores a body as received,
//! additional fields included.

mod army_list;
mod collection_item;
mod game;

pub use army_list::*;
pub use collection_item::*;
pub use game::*;
