import { createEmailAddress } from '@/dev/backend/accounts';

import { fillField, openSetting, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test.describe('on a Vietnamese phone', () => {
  test.use({ locale: 'vi-VN' });

  test('sends the code mail and names the farm defaults in Vietnamese', async ({
    backend,
    device,
    page,
  }) => {
    const email = createEmailAddress();
    await device.open();
    await pressButton(page, 'Đăng ký');
    await fillField(page, 'Email', email);
    await fillField(page, 'Mật khẩu', 'cua lột vào ban đêm');
    await pressButton(page, 'Tạo tài khoản');

    const { code = '', subject } = await backend.inbox.takeMessage(email);
    expect(subject).toBe(`${code} là mã xác minh Brackish của bạn`);

    await fillField(page, 'Mã', code);
    await pressButton(page, 'Xác minh');
    await pressButton(page, 'Tạo trại');
    await fillField(page, 'Tên trại', 'Trại Bắc');
    await pressButton(page, 'Tạo trại');
    await page.getByRole('tab', { name: 'Cài đặt' }).click();

    await expect(page.getByText('Độ mặn, pH, Nhiệt độ', { exact: true })).toBeVisible();
    await expect(page.getByText('Khỏe mạnh, Đang lột, Bị bệnh, Vỏ mềm')).toBeVisible();
  });
});

test('applies a chosen language to mounted screens, and keeps it after a restart', async ({
  farm,
  owner,
  device,
  page,
}) => {
  await farm.addRow({ name: 'A', boxCount: 1 });
  await farm.addReading('pH', 8.15);
  await device.open(owner);
  await expect(page.getByRole('button', { name: 'A-001, Empty' })).toBeVisible();
  await page.getByRole('tab', { name: 'Water' }).click();
  await expect(page.getByText('8.15')).toBeVisible();

  await openSetting(page, 'Language');
  await page.getByRole('radio', { name: 'Bahasa Indonesia' }).click();

  await page.getByRole('tab', { name: 'Air' }).click();
  await expect(page.getByText('8,15')).toBeVisible();
  await page.getByRole('tab', { name: 'Kotak' }).click();
  await expect(page.getByRole('button', { name: 'A-001, Kosong' })).toBeVisible();
  await device.restart();
  await expect(page.getByRole('button', { name: 'A-001, Kosong' })).toBeVisible();
});
