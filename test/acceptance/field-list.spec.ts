import { getButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { createTestField } from '../support/test-fields';
import { addPass } from '../support/test-scenes';

test('a refresh shows the health and the red zones of a new pass', async ({
  page,
  server,
  producer,
  openSignedIn,
}) => {
  addPass(server, '2026-06-09', { index: 0.75 });
  await createTestField(producer);
  await openSignedIn();
  const card = page.getByRole('button', { name: 'Lower field' });
  await expect(card).toHaveAccessibleName('Lower field Maize 2.00 ha (20.0 dekar) Good 9 Jun 2026');
  addPass(server, '2026-06-14', { index: 0.5 });
  await server.runJob('sweepImagery');

  await getButton(page, 'Refresh').click();

  await expect(card).toHaveAccessibleName(/Fair 14 Jun 2026 1 red zone$/);
});
