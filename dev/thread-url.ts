export const THREAD_URL = new URL('./thread.js', import.meta.url);
