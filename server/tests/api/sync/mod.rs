mod conflicts;
mod pull;
mod push;
mod rejections;
