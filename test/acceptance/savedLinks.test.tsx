import { fireEvent, screen } from '@testing-library/react-native';

import { FIELD_TEXTS } from '@/test/fixtures/fieldTexts';
import { createLinkContents } from '@/test/fixtures/links';
import { renderApp } from '@/test/renderApp';
import { fillFields } from '@/test/steps/calculator';
import { getLinkRow, listRowNames, pressControl, saveDraftAs, seedLinks } from '@/test/steps/links';

test('check 7: a saved link restores every field after the form is cleared', async () => {
  await renderApp();
  await fillFields(FIELD_TEXTS);
  await saveDraftAs('Hill–Tower');
  await pressControl('button', 'Link actions');
  await pressControl('menuitem', 'New link');
  expect(screen.getByLabelText('Site A latitude')).toHaveDisplayValue('');

  await pressControl('button', 'Load');
  await pressControl('button', /^Hill–Tower,/);

  expect(screen.getByLabelText('Link name')).toHaveDisplayValue('Hill–Tower');
  for (const [label, text] of Object.entries(FIELD_TEXTS)) {
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  }
});

test('check 8: a deleted link is gone, also after a restart', async () => {
  const services = seedLinks(createLinkContents(2));
  const { restartApp } = await renderApp({ initialUrl: '/links', services });

  fireEvent(getLinkRow('Link 1'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await pressControl('button', 'Delete link');
  expect(listRowNames()).toEqual(['Link 2']);

  await restartApp('/links');
  expect(listRowNames()).toEqual(['Link 2']);
});
