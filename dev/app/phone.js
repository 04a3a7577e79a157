import { createPhoneDevices } from '../../Frontend/src/devices/index.js';

export { Fragment as Frame } from 'react';
export const apiUrl = process.env.EXPO_PUBLIC_API_URL;
export const devices = createPhoneDevices();
