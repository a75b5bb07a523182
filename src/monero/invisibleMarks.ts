/** Soft hyphens, zero-width characters and direction marks, which chats and web pages add to copied text. */
export const INVISIBLE_MARKS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
