export * from './bookings';
export * from './contracts';
