import jsQR from 'jsqr';
import { openKiosk, openRoom } from './kiosk.js';
import { approveOnPhone, connectProvider, signInOnTablet } from './signIn.js';
import { test as base, expect } from './test.js';

export const button = (page, name) => page.getByRole('button', { name });

export const heading = (page, name) => page.getByRole('heading', { name });

export const enterAddress = async (page, address) => {
  await page.getByLabel('Server address').fill(address);
  await button(page, 'Continue').click();
};

export const tapLogo = page =>
  page.getByRole('img', { name: 'Sidelight' }).click({ clickCount: 5 });

export const openAdminPanel = async page => {
  await tapLogo(page);
  await signInOnTablet(page);
  await expect(page.getByText('Signed in as admin@')).toBeVisible();
};

const readQrCode = async code => {
  const { pixels, side } = await code.evaluate(async (_element, png) => {
    const image = await createImageBitmap(new Blob([new Uint8Array(png)]));
    const { width } = image;
    const canvas = new OffscreenCanvas(width, width).getContext('2d');
    canvas.drawImage(image, 0, 0);
    return {
      pixels: canvas.getImageData(0, 0, width, width).data,
      side: width,
    };
  }, Array.from(await code.screenshot()));
  return jsQR(pixels, side, side).data;
};

/** Does what an admin does with the picture and the code that the tablet shows. */
export const scanAndApprove = async page => {
  const url = await readQrCode(page.getByRole('img', { name: 'QR code' }));
  const userCode = await page.getByTestId('user-code').textContent();
  const phone = await page.context().browser().newPage();
  await approveOnPhone(phone, { url, userCode });
  await phone.close();
};

export const test = base.extend({
  /** A tenant with OIDC sign-on and the room Harbour, and ways to put a tablet there. */
  office: async ({ stack, tenant, page }, provide) => {
    const { serverUrl } = tenant;
    const signOnWith = protocol => connectProvider(stack, tenant, protocol);
    await signOnWith('oidc');
    const room = await tenant.addRoom({ name: 'Harbour', zone: 'east wing' });

    await provide({
      room,
      signOnWith,
      openAtSignIn: async () => {
        await openKiosk(page, tenant);
        await enterAddress(page, serverUrl);
        await expect(heading(page, 'Sign in as an admin')).toBeVisible();
      },
      openPaired: settings => openRoom(page, tenant, room, settings),
      /** Whether each admin session that a tablet ever had still works. */
      sessions: async () => {
        const rows = await tenant.db.read(
          sql => sql`
            select revoked_at from credentials
            where kind = 'tabletAdmin' order by created_at`,
        );
        return rows.map(({ revokedAt }) => (revokedAt ? 'revoked' : 'active'));
      },
    });
    stack.identity.reset();
  },
});
