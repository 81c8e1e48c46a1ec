import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { buildAttachment } from '../../../test/support/cascadeFixtures';
import { createDevice } from '../../../test/support/device';
import { buildTask } from '../../../test/support/fixtures';
import {
  pressLabel,
  pressText,
  renderSignedInApp,
} from '../../../test/support/renderApp';
import type { TaskRead } from '../../api/generated';
import type { ViewfinderProps } from '../../services/camera';
import type { Services } from '../../services/services';
import { themes } from '../../theme/theme';

async function openTask(task: TaskRead, services: Partial<Services> = {}) {
  const device = createDevice({ tasks: [task] }, services);
  device.api.setResponse('GET /tasks/{task_id}', task);
  await renderSignedInApp(device);
  await pressText(task.title);
  return device;
}

function FailingViewfinder({ onError }: ViewfinderProps) {
  useEffect(() => onError(), [onError]);
  return null;
}

test('a task with ten attachments offers no way to add another', async () => {
  const attachments = Array.from({ length: 10 }, (_, index) =>
    buildAttachment({ id: `attachment-${index}` }),
  );
  await openTask(buildTask({ attachments }));

  await screen.findByText('Attachments · 10 of 10');
  expect(screen.queryByText('Attach file')).toBeNull();
});

test('an attachment is deleted after a confirmation', async () => {
  const device = await openTask(
    buildTask({ attachments: [buildAttachment()] }),
  );
  device.api.setResponse('DELETE /attachments/{attachment_id}', null);
  await pressText('plan.pdf');
  await pressText('Delete attachment');

  await pressText('Delete');

  await screen.findByText('Attachment deleted');
  expect(
    device.api.getRequests('DELETE /attachments/{attachment_id}'),
  ).toHaveLength(1);
});

test('a camera that fails to start says so', async () => {
  await openTask(buildTask(), {
    camera: {
      requestPermission: async () => true,
      Viewfinder: FailingViewfinder,
    },
  });

  await pressText('Take photo');

  expect(
    await screen.findByText('Couldn’t start the camera'),
  ).toBeOnTheScreen();
});

test('a sheet over the photo viewer has the dark theme’s text color', async () => {
  const photo = buildAttachment({
    fileName: 'exit.jpg',
    mime: 'image/jpeg',
    thumbnailUrl: '/thumbnail',
  });
  await openTask(buildTask({ attachments: [photo] }));
  await pressLabel('exit.jpg');

  await pressLabel('Delete attachment');

  expect(await screen.findByText('Delete this attachment?')).toHaveStyle({
    color: themes.dark.colors.text,
  });
});
