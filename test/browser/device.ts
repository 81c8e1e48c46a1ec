/** Drives or replaces the browser's file chooser, camera and notifications. */
import type { Page } from '@playwright/test';

import { pressButton, t } from './app';

export const PDF_FILE = {
  name: 'Årsplan 计划.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

export async function pickFile(
  page: Page,
  file: typeof PDF_FILE,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, t('attachments.attachFile'));
  await (await chooser).setFiles(file);
}

/** Replaces the camera's stream with a drawing of a doorway. */
export async function grantCamera(page: Page): Promise<void> {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: 600,
        height: 800,
      });
      const stream = canvas.captureStream();
      const context = canvas.getContext('2d')!;
      const shapes = [
        ['#d9d4c7', 0, 0, 600, 800],
        ['#8a8d91', 0, 680, 600, 120],
        ['#6b7785', 170, 220, 260, 460],
        ['#15803d', 230, 120, 140, 60],
        ['#b91c1c', 195, 460, 210, 20],
      ] as const;
      for (const [color, x, y, width, height] of shapes) {
        context.fillStyle = color;
        context.fillRect(x, y, width, height);
      }
      return stream;
    };
  });
}

export async function denyCamera(page: Page): Promise<void> {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
}

/** Grants the permission, and then fails to open the viewfinder's stream. */
export async function failCameraStream(page: Page): Promise<void> {
  await page.addInitScript(() => {
    let callCount = 0;
    navigator.mediaDevices.getUserMedia = async () => {
      callCount += 1;
      if (callCount > 1) {
        throw new DOMException('The camera is in use', 'NotReadableError');
      }
      return new MediaStream();
    };
  });
}

declare global {
  interface Window {
    shownNotifications: { title: string; onclick(): void }[];
  }
}

/** Collects system notifications in `window.shownNotifications`. */
export async function recordNotifications(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.shownNotifications = [];
    function RecordedNotification(title: string) {
      const notification = { title, onclick() {} };
      window.shownNotifications.push(notification);
      return notification;
    }
    RecordedNotification.permission = 'granted';
    Object.assign(window, { Notification: RecordedNotification });
  });
}

export function getNotificationTitles(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    window.shownNotifications.map(({ title }) => title),
  );
}
