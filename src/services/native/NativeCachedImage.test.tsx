import {render, screen} from '@testing-library/react-native';

import {NativeCachedImage} from './NativeCachedImage';

jest.mock('@d11/react-native-fast-image', () => 'FastImage');

it('passes uri, resizeMode and onError to FastImage', async () => {
  const onError = jest.fn();
  await render(
    <NativeCachedImage
      uri="https://api.test/photo"
      resizeMode="contain"
      onError={onError}
    />,
  );

  expect(screen.root?.props).toMatchObject({
    source: {uri: 'https://api.test/photo'},
    resizeMode: 'contain',
    onError,
  });
});
