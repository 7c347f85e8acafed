// Pure rules shared by the app, the server and the console. Bookings go in and
// come out in their API shape; every other instant is in epoch milliseconds.
export * from './actions.js';
export * from './calendarAccounts.js';
export * from './deskCode.js';
export * from './holding.js';
export * from './limits.js';
export * from './nearby.js';
export * from './privacy.js';
export * from './roomStatus.js';
export * from './slots.js';
export * from './time.js';
