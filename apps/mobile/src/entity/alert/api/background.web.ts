/** A browser runs nothing once its page is closed. */
export async function checkInBackground(_wanted: boolean) {}
