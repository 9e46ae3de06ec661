import {expect, test} from '../support/fixtures.js';

test('the first run asks for consent, once', async ({page, phone}) => {
  await phone.open({welcome: true});
  await expect(phone.text('not a traffic authority')).toBeVisible();
  await phone.button('Privacy policy').click();
  await expect(page.getByRole('heading', {name: 'Privacy policy', level: 1})).toBeVisible();
  await phone.button('Back').click();
  await phone.button('Agree and continue').click();
  await expect(phone.button('Record')).toBeVisible();
  await phone.restart();
  await expect(phone.button('Record')).toBeVisible();
});

test.describe('on a Chinese phone', () => {
  test.use({locale: 'zh-CN'});

  test('the app follows the system until another language is chosen', async ({page, phone}) => {
    await phone.open();
    await expect(phone.button('车牌打码')).toBeVisible();
    await phone.button('设置').click();
    await page.getByRole('radio', {name: 'English'}).click();
    await phone.restart();
    await expect(phone.button('Plate Blur')).toBeVisible();
  });

  test('storage that will not open is explained in Chinese, and tried again', async ({
    page,
    phone,
  }) => {
    await phone.open();
    await page.addInitScript(() => {
      const {key} = Storage.prototype;
      window.mendStorage = () => Object.assign(Storage.prototype, {key});
      Storage.prototype.key = () => {
        throw new Error('The disk is busy');
      };
    });
    await page.reload();
    await expect(page.getByRole('alert')).toHaveText('Kerbsight 无法读取数据');
    await page.evaluate(() => {
      window.mendStorage();
    });
    await phone.button('重试').click();
    await expect(phone.button('车牌打码')).toBeVisible();
  });
});

test('the device check tries each part, and carries on past one that fails', async ({
  page,
  phone,
}) => {
  await phone.open({controls: {device: {gps: false}}});
  await phone.button('Settings').click();
  await page.getByRole('button', {name: 'Device check'}).click();
  await phone.button('Run the check').click();
  await expect(phone.button('Check again')).toBeVisible({timeout: 150_000});
  await expect(phone.text('Exports 1080p')).toBeVisible();
  await expect(phone.text(/^\d+ ms$/)).toHaveCount(3);
  await expect(phone.text('Live frames a second')).toBeVisible();
  await expect(phone.text('No position came')).toBeVisible();
});

test('About credits the models and the map data', async ({page, phone}) => {
  await phone.open();
  await phone.button('Settings').click();
  await page.getByRole('button', {name: 'About'}).click();
  await expect(phone.text('PP-OCRv4')).toBeVisible();
  await expect(phone.text('© OpenStreetMap contributors')).toBeVisible();
});
