const LOCK_NAME = 'database';
const NOTICE_TEXT = [
  'The app is open in another tab. Close that tab to continue here.',
  'Uygulama başka bir sekmede açık. Burada devam etmek için o sekmeyi kapatın.',
].join('\n\n');

/** Only one tab can open the database. A second one says so, and waits for the first to close. */
export async function acquireTabLock(): Promise<void> {
  const notice = document.createElement('p');
  notice.role = 'alert';
  notice.innerText = NOTICE_TEXT;
  notice.style.cssText = 'padding: 24px; font: 18px sans-serif';

  const { held = [] } = await navigator.locks.query();
  if (held.some(({ name }) => name === LOCK_NAME)) document.body.prepend(notice);

  await new Promise<void>((onAcquired) => {
    // The callback's promise never settles, so the lock is held until the page closes.
    void navigator.locks.request(LOCK_NAME, () => new Promise(() => onAcquired()));
  });
  notice.remove();
}
