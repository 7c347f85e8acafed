/** A booking as kiosks and webhooks may see it. */
export const withoutPrivateDetails = booking =>
  booking.isPrivate ? { ...booking, title: null, joinUrl: null } : booking;
