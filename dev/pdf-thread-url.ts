export const PDF_THREAD_URL = new URL('./pdf-thread.js', import.meta.url);
