/**
 * What a tablet must hold to start out paired, given the answer to POST /kiosks.
 * The app rebuilds the rest from its secret.
 */
export const storedPairing = ({ serverUrl, kiosk }) => {
  const { deviceToken, ...config } = kiosk;
  return { secret: JSON.stringify({ serverUrl, deviceToken, config }) };
};
