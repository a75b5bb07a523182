/** A browser has no widgets. The preview keeps the snapshot where it can be looked at. */
export const storeSnapshot = async (json: string) => localStorage.setItem('standIn.widgets', json);
