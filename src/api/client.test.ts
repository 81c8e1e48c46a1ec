import '../../test/support/stalledXmlHttpRequest';

import axios from 'axios';

import { createDevice } from '../../test/support/device';
import {
  advanceSeconds,
  startSignedInStore,
} from '../../test/support/startStore';
import { sendRequest } from './client';

test('a request without an answer fails as unreachable after 15 seconds', async () => {
  const device = createDevice();
  const store = await startSignedInStore(device);
  device.services.httpAdapter = axios.getAdapter('xhr');
  const onError = jest.fn();

  store.dispatch(sendRequest({ url: '/me/snapshot' })).catch(onError);
  await advanceSeconds(14.9);
  expect(onError).not.toHaveBeenCalled();
  await advanceSeconds(0.1);

  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({ code: 'unreachable', status: null }),
  );
});
