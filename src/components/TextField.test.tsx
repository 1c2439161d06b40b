import {screen} from '@testing-library/react-native';

import {listAnnouncements} from '@test/announcements';
import {renderComponent} from '@test/renderComponent';

import {TextField} from './TextField';

it('replaces the hint with errorMessage', async () => {
  await renderComponent(
    <TextField label="Door" hint="Frame to door" errorMessage="Too narrow." />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Too narrow.');
  expect(screen.queryByText('Frame to door')).toBeNull();
});

it('announces errorMessage when it appears', async () => {
  await renderComponent(<TextField label="Door" />);

  await screen.rerender(<TextField label="Door" errorMessage="Too wide." />);

  expect(listAnnouncements()).toContain('Too wide.');
});
